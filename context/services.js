import { createContext, use } from "react";

/** Tests wrap the app in this to swap a service, such as Billing or the Notifier. */
export const ServiceOverrides = createContext({});

export const ServicesContext = createContext(null);

/** What `startApp` returned. */
export const useServices = () => use(ServicesContext);
