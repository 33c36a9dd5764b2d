import { useEffect, useState } from "react";

let loaded = null;

const load = async () => (loaded = await import("./allRoutes"));

/** If this fails, the first route that needs the second part tries again. */
export const preloadLaterRoutes = () => load().catch(() => {});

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
