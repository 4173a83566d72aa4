import AsyncStorage from "@react-native-async-storage/async-storage";

/** Puts `records` ({ key: data }) on the device, as an earlier run of the app would have. */
export const storeRecords = (records) =>
  AsyncStorage.multiSet(Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]));
