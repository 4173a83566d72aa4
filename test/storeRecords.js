import AsyncStorage from "@react-native-async-storage/async-storage";
import { wrap } from "../src/services/storage/records";

/** Puts `records` ({ key: data }) on the device, as an earlier run of the app would have. */
export const storeRecords = (records) =>
  AsyncStorage.multiSet(Object.entries(records).map(([key, data]) => [key, wrap({ data })]));
