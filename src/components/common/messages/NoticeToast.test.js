import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "../../../../test/launchApp";
import { postNotice, useNoticeStore } from "../../../state/app/noticeStore";

test("a notice shows once, in the spot of the screen in front or else floating", async () => {
  await launchApp();
  for (const [tab, spotCount] of [
    ["Map", 1],
    ["Saved", 0],
    ["Map", 1],
  ]) {
    fireEvent.press(screen.getByRole("tab", { name: tab }));
    await act(async () => postNotice(`Seen on ${tab}`));
    expect(screen.getAllByText(`Seen on ${tab}`, { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByText(`Seen on ${tab}`)).toBeVisible();
    expect(useNoticeStore.getState().spotCount).toBe(spotCount);
  }
});
