/** Runs `work` while no other tab does. Browsers withhold locks from a page served over plain HTTP on a network. */
export const inOneTab = (work) => (navigator.locks ? navigator.locks.request("nicotine-quit-planner", work) : work());
