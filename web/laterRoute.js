import { useEffect, useState } from "react";

let loaded = null;

const load = async () => (loaded = await import("./allRoutes"));

// Fetched at once, so the whole app is there if the network then drops. A route that needs it tries again.
load().catch(() => {});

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
