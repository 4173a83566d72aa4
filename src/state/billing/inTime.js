export class BillingTimeout extends Error {}

/** Billing's `answer`, or a BillingTimeout once `limitMs` have passed. */
export function inTime(answer, limitMs = 10_000) {
  let timer;
  const lateness = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new BillingTimeout("The store has not answered")), limitMs);
    timer.unref?.();
  });
  return Promise.race([answer, lateness]).finally(() => clearTimeout(timer));
}
