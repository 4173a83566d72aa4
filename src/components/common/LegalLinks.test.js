import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";
import LegalLinks from "./LegalLinks";

test("each address that the build has is a link", () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const settings = jest.replaceProperty(Constants.expoConfig, "extra", { termsUrl: "https://example.com/terms" });
  render(<LegalLinks />);
  expect(screen.getAllByRole("link")).toHaveLength(1);
  fireEvent.press(screen.getByRole("link", { name: "Terms of use" }));
  expect(open).toHaveBeenCalledWith("https://example.com/terms");
  settings.restore();
});
