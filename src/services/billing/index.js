import { localBilling } from "./localBilling";

/**
 * The app's Billing interface. A store's own version goes here, with the same members, and must pass
 * test/billingContract.js:
 *   getProducts()        [{ id, price, currency }]
 *   purchase(productId)  the entitlement, or null if the user cancels; rejects if the store refuses
 *   restore()            the entitlement
 *   getEntitlement()     { isPremium, productId, expiresAt }; rejects if the store cannot be reached
 *   isCharging           false where no money changes hands, which the Paywall then says
 */
export const billing = localBilling;
