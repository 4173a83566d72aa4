// An Entitlement is { isPremium, productId, expiresAt, lastVerifiedAt }; `expiresAt` is null for a lifetime purchase.
export const PRODUCT_IDS = ["weekly", "monthly", "yearly", "lifetime"];
export const NO_ENTITLEMENT = { isPremium: false, productId: null, expiresAt: null };

const CACHE_MS = 7 * 24 * 60 * 60 * 1000;

/** For how many more milliseconds a verified entitlement grants premium without another check; 0 if it does not. */
export function premiumTimeLeft({ isPremium, expiresAt, lastVerifiedAt }, now) {
  const age = now - Date.parse(lastVerifiedAt);
  // A clock that was set far back does not stretch the cache.
  if (!isPremium || !(Math.abs(age) < CACHE_MS)) return 0;
  return Math.max(0, Math.min(CACHE_MS - age, expiresAt ? Date.parse(expiresAt) - now : Infinity));
}
