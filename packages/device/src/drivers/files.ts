import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "../files";

export const files: Files = {
  async share({ name, contentType, contents }) {
    // The receiving app may still be reading when the sheet closes, so each share clears the one before.
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name.replace(/[^\p{L}\p{N}._-]+/gu, "-"));
    file.write(contents);
    await shareAsync(file.uri, { mimeType: contentType });
  },

  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },
};
