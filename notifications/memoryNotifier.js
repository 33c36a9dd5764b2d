/** A `Notifier` that only keeps a list. `answer` is what the user says when asked for permission. */
export function createMemoryNotifier({ permission = "granted", answer = "granted" } = {}) {
  const listeners = new Set();
  const notifier = {
    permission,
    scheduled: new Map(),

    getPermission: async () => notifier.permission,

    async requestPermission() {
      if (notifier.permission === "undecided") notifier.permission = answer;
      return notifier.permission;
    },

    schedule: async (id, time, text) => void notifier.scheduled.set(id, { time, text }),

    cancel: async (id) => void notifier.scheduled.delete(id),

    pendingIds: async () => [...notifier.scheduled.keys()],

    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Taps an alert. */
    open: (id, deliveredAt) => listeners.forEach((listener) => listener({ id, deliveredAt })),
  };
  return notifier;
}
