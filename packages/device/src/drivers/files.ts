import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "../files";

function placeFor(name: string): File {
  // The receiving app may still be reading when the sheet closes, so each share clears the one before.
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name.replace(/[^\p{L}\p{N}._-]+/gu, "-"));
}

export const files: Files = {
  async share({ name, contentType, contents }) {
    const file = placeFor(name);
    file.write(contents);
    await shareAsync(file.uri, { mimeType: contentType });
  },

  async shareFrom({ uri, headers }, { name, contentType }) {
    const file = await File.downloadFileAsync(uri, placeFor(name), { headers }).catch(() => undefined);
    if (file) await shareAsync(file.uri, { mimeType: contentType });
    return file !== undefined;
  },

  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },
};
