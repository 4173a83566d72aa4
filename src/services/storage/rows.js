/**
 * The device's rows of text, by key. The web twin has the methods that are used: getAllKeys, getItem, multiGet,
 * setItem, multiSet and multiRemove.
 */
export { default as rows } from "@react-native-async-storage/async-storage";
