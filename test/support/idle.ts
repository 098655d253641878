/** An init script that counts a page's requests and IndexedDB transactions, for `waitForIdle`. */
export function trackOperations() {
  const counts = (globalThis.operationCounts = { started: 0, finished: 0 });
  const recordFinish = () => counts.finished++;

  const { fetch, IDBDatabase } = globalThis;
  globalThis.fetch = (...parameters) => {
    counts.started++;
    const request = fetch(...parameters);
    request.then((response) => response.clone().blob()).then(recordFinish, recordFinish);
    return request;
  };

  const { transaction: beginTransaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...parameters) {
    const transaction = beginTransaction.apply(this, parameters);
    counts.started++;
    for (const event of ["complete", "abort"]) transaction.addEventListener(event, recordFinish);
    return transaction;
  };
}

/**
 * Resolves once the app has fetched and stored all that it asked for. A screen shows a read before it is stored,
 * and before background reads arrive, so a visible element is no proof that the app is ready to go offline.
 */
export function waitForIdle(page) {
  return page.evaluate(async () => {
    const counts = globalThis.operationCounts;
    let finishedCount;
    do {
      finishedCount = counts.finished;
      // One operation starts the next through a timer or a render, and both run before an idle callback.
      await new Promise((resolve) => setTimeout(() => globalThis.requestIdleCallback(resolve), 100));
    } while (counts.started > finishedCount);
  });
}
