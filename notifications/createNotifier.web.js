import { createMemoryNotifier } from "./memoryNotifier";

/** A browser cannot wake a closed page without a push service. */
export const createNotifier = () => createMemoryNotifier({ permission: "unavailable" });
