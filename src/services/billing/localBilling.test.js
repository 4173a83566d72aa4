import AsyncStorage from "@react-native-async-storage/async-storage";
import { testBillingContract } from "../../../test/billingContract";
import { readRecord, writeRecord } from "../storage/records";
import { localBilling } from "./localBilling";

const behave = async (behaviour) => writeRecord("billing", { ...(await readRecord("billing")), behaviour });

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-06-10T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

testBillingContract(() => ({
  billing: localBilling,
  answerNext: behave,
  setRenewing: (isOn) => behave(isOn ? "renew" : undefined),
  passTimeTo: (ms) => jest.setSystemTime(ms),
  async onNewDevice() {
    const account = await readRecord("billing");
    await AsyncStorage.clear();
    await writeRecord("billing", account);
    return localBilling;
  },
}));
