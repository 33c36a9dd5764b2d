// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 60000;

/** A download leaves no copy with the app. */
export function discardSavedFiles() {}

export async function saveFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
