import { create } from "zustand";
import { watchConnection } from "../../services/device/network";

export const useNetworkStore = create(() => ({ isOnline: true }));

export const followConnection = () => watchConnection((isOnline) => useNetworkStore.setState({ isOnline }));
