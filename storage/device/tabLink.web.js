/** Keeps the app's browser tabs in step. */
export function openTabLink() {
  const channel = new BroadcastChannel("nicotine-quit-planner");
  return {
    tell: (message) => channel.postMessage(message),
    listen: (hear) => channel.addEventListener("message", (event) => hear(event.data)),
    close: () => channel.close(),
  };
}
