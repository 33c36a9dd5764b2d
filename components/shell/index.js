export { Launch } from "./Launch";
export { Locked } from "./Locked";
export { SaveFailing, StorageNotice } from "./StorageNotice";
export { TABS, TabBar } from "./TabBar";
export { TabScene } from "./TabScene";
export { Theme } from "./Theme";
export { Trouble } from "./Trouble";
