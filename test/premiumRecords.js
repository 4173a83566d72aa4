const plan = { productId: "lifetime", expiresAt: null };

/** What a premium user's device holds, as { key: data }: the local Billing's account, and the app's cache of it. */
export const PREMIUM_RECORDS = {
  billing: plan,
  entitlement: { isPremium: true, ...plan, lastVerifiedAt: new Date().toISOString() },
};
