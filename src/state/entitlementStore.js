import { create } from "zustand";

export const useEntitlementStore = create(() => ({ isPremium: false }));

export const useIsPremium = () => useEntitlementStore((state) => state.isPremium);

export async function loadEntitlement() {}
