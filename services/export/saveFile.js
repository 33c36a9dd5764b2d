import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "exports");

/** The receiving app may read a shared file after the sheet has closed, so it stays until the next one or an erase. */
export function discardSavedFiles() {
  if (folder().exists) folder().delete();
}

/** Hands JSON text to the user as a file: through the share sheet on a phone, as a download in a browser. */
export async function saveFile(name, text) {
  discardSavedFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}
