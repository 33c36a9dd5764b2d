import { use, useEffect, useState } from "react";
import { ServiceOverrides } from "../context/services";
import { startApp } from "../services/startApp";

/** The running services, or null until stored data has loaded. A failure goes to the error boundary. */
export function useLaunch() {
  const overrides = use(ServiceOverrides);
  const [{ services, error }, setLaunch] = useState({});
  useEffect(() => {
    const starting = startApp(overrides);
    starting.then(
      (started) => setLaunch({ services: started }),
      (cause) => setLaunch({ error: cause }),
    );
    return () => {
      starting.then(
        (started) => started.stop(),
        () => {},
      );
    };
  }, [overrides]);
  if (error) throw error;
  return services ?? null;
}
