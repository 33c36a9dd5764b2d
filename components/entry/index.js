export { EntrySheet } from "./EntrySheet";
