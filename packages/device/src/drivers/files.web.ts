import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "../files";

export const files: Files = {
  share({ name, contentType, contents }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: contentType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    return Promise.resolve();
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
    );
  },
};
