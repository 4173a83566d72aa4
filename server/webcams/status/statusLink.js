// Carries results and wishes to and from the status store. While that fails, they wait in memory and checks go on.
import { isDamage, STATUS_FILE } from "./statusFile.js";
import { openStatusStore } from "./statusStore.js";

const RETRY_MS = 10_000;

/** `onCheck(id, check)` gets stored results, and `onProblem(message)` each new kind of failure. */
export function createStatusLink({ dataDir, budget, takesWishes, onCheck, onProblem }) {
  const [checks, wishes] = [new Map(), new Map()];
  let [store, failedAt, lastProblem] = [null, -Infinity, null];

  function exchange() {
    store ??= openStatusStore(dataDir);
    // Reading comes first, so that it works on a full disk too. What is still unsaved is newer.
    store.read((id, check) => checks.has(id) || onCheck(id, check));
    budget.share(store.exchangeSpending);
    const outgoing = takesWishes ? [] : [...wishes.values()];
    if (checks.size + outgoing.length > 0) store.save(checks, outgoing);
    checks.clear();
    if (takesWishes) store.takeWishes().forEach(addWish);
    else wishes.clear();
  }

  function addWish(wish) {
    const key = `${wish.id} ${wish.priority}`;
    wishes.delete(key);
    wishes.set(key, wish);
  }

  function close() {
    store?.close();
    store = null;
  }

  return {
    addCheck: (id, check) => checks.set(id, check),
    addWish,
    /** The wishes of every process since the last call, oldest first. */
    takeWishes() {
      const taken = [...wishes.values()];
      wishes.clear();
      return taken;
    },
    sync() {
      if (performance.now() - failedAt < RETRY_MS) return;
      try {
        exchange();
        lastProblem = null;
      } catch (error) {
        if (isDamage(error)) close();
        failedAt = performance.now();
        if (error.message !== lastProblem)
          onProblem(`Camera results are kept in memory only, since ${STATUS_FILE} cannot be used: ${error.message}`);
        lastProblem = error.message;
      }
    },
    close,
  };
}
