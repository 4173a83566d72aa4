import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchApp, press } from "../../test/launchApp";
import { storeRecords } from "../../test/storeRecords";
import { billing } from "../services/billing";

async function openPaywall(account) {
  await storeRecords({ billing: account });
  await launchApp();
  await press("Settings");
  await press("See plans");
}

const findPlans = () => screen.findAllByRole("radio");

test("it lists four priced plans, and a purchase returns to the calling screen and outlasts a restart", async () => {
  await openPaywall({});
  expect((await findPlans()).map((plan) => plan.props.accessibilityLabel)).toEqual([
    "Weekly, $2.99",
    "Monthly, $6.99",
    "Yearly, $29.99",
    "Lifetime, $69.99",
  ]);
  expect(screen.getByText(/charges nothing/)).toBeOnTheScreen();
  await press(/^Yearly/, "radio");
  const purchase = jest.spyOn(billing, "purchase");
  const buy = screen.getByRole("button", { name: "Continue" });
  await act(async () => [fireEvent.press(buy), fireEvent.press(buy)]);
  expect(await screen.findByText("Premium · Yearly")).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);

  await launchApp();
  await press("Settings");
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test.each([
  ["refuse", 1],
  ["cancel", 0],
])("with Billing set to %s, the user stays free and on the Paywall", async (behaviour, alertCount) => {
  await openPaywall({ behaviour });
  await findPlans();
  await press("Continue");
  expect(screen.queryAllByText(/did not go through/)).toHaveLength(alertCount);
  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  await press("Back");
  expect(await screen.findByText("Free")).toBeOnTheScreen();
});

test("Restore says when there is nothing, and unlocks a purchase made elsewhere", async () => {
  await openPaywall({});
  await press("Restore");
  expect(screen.getByText("There is no active purchase to restore.")).toBeOnTheScreen();
  await storeRecords({ billing: { productId: "lifetime" } });
  await press("Restore");
  expect(await screen.findByText("Premium · Lifetime")).toBeOnTheScreen();
});

test("an unreachable store offers a retry", async () => {
  await openPaywall({ behaviour: "unreachable" });
  expect(await screen.findByText("The store cannot be reached")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  await storeRecords({ billing: {} });
  await press("Retry");
  expect(await findPlans()).toHaveLength(4);
});
