import { waitFor } from "@testing-library/react-native";

const stall = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

test("a stall uses up neither a wait nor the app's own time limit", async () => {
  const giveUp = jest.fn();
  const limit = setTimeout(giveUp, 1000);
  let isLoaded = false;
  setTimeout(() => {
    stall(1100);
    setTimeout(() => (isLoaded = true));
  });
  await waitFor(() => expect(isLoaded).toBe(true), { timeout: 1000 });
  clearTimeout(limit);
  expect(giveUp).not.toHaveBeenCalled();
});

test("a wait for what never comes still fails, and a cleared timer stays silent", async () => {
  const cleared = jest.fn();
  clearTimeout(setTimeout(cleared, 1000));
  await expect(waitFor(() => expect(cleared).toHaveBeenCalled(), { timeout: 1100 })).rejects.toThrow("calls");
});
