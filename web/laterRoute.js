import { useEffect, useState } from "react";

// Soon enough that the whole app is there if the network then drops, and late enough not to slow the first screen.
const PRELOAD_MS = 700;

let loaded = null;

const load = async () => (loaded = await import("./allRoutes"));

// A failure here is tried again by the first route that needs it.
setTimeout(() => load().catch(() => {}), PRELOAD_MS);

/** Stands in for a route of the second part. It does without Suspense, which holds a screen back for 300 ms. */
export function laterRoute(file) {
  return function LaterRoute(props) {
    const [{ part, error }, setLoading] = useState({ part: loaded });
    useEffect(() => {
      if (part) return;
      load().then(
        (arrived) => setLoading({ part: arrived }),
        (cause) => setLoading({ error: cause }),
      );
    }, [part]);
    if (error) throw error;
    const route = part?.loadRoute(file);
    return route ? <route.default {...props} /> : null;
  };
}
