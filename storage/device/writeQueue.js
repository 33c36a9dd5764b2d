const RETRY_MS = 3000;

/**
 * Holds items until `write` has stored them, in order and in batches. A failure is reported through `onFailing` and
 * tried again until it works, so nothing is dropped.
 */
export function createWriteQueue(write, onFailing) {
  const waiting = [];
  let draining = null;
  let retry;
  let closed = false;

  async function drain() {
    clearTimeout(retry);
    try {
      // Lets everything queued in this turn share a write.
      await null;
      while (waiting.length > 0) await write([...waiting], (count) => waiting.splice(0, count));
      onFailing(false);
    } catch {
      onFailing(true);
      if (!closed) retry = setTimeout(flush, RETRY_MS);
    }
    draining = null;
  }

  function flush() {
    return (draining ??= drain());
  }

  return {
    waiting,
    flush,
    add(items) {
      waiting.push(...items);
      flush();
    },
    close() {
      closed = true;
      clearTimeout(retry);
    },
  };
}
