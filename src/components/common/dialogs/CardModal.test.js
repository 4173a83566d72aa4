import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Modal, Platform, TextInput } from "react-native";
import CardModal from "./CardModal";
import TextField from "../TextField";

test("a dialog's field takes the focus, on Android only once the dialog is on the screen", async () => {
  const isAndroid = Platform.OS === "android";
  render(
    <CardModal isVisible title="Save">
      <TextField label="Name" autoFocus />
    </CardModal>,
  );
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  expect(Boolean(screen.getByLabelText("Name").props.autoFocus)).toBe(!isAndroid);
  expect(focus).not.toHaveBeenCalled();
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), "show"));
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0));
});

test("a dialog on an iPad turns with the screen", () => {
  Object.defineProperty(Platform, "isPad", { value: true });
  render(<CardModal isVisible title="Save" />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});
