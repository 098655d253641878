import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "../files";

function download(blob: Blob, name: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export const files: Files = {
  share({ name, contentType, contents }) {
    download(new Blob([contents as BlobPart], { type: contentType }), name);
    return Promise.resolve();
  },

  async shareFrom({ uri, headers }, { name }) {
    const blob = await fetch(uri, { headers })
      .then((response) => (response.ok ? response.blob() : undefined))
      .catch(() => undefined);
    if (blob) download(blob, name);
    return blob !== undefined;
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
    );
  },
};
