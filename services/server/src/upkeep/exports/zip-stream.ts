import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

/** Text is compressed. Bytes are stored as they are, since photos are compressed already. */
export type ZipEntry = { path: string; text: AsyncIterable<string> } | { path: string; bytes: Uint8Array };

/** A zip that is made only as fast as it is read. */
export async function* zipStream(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  for await (const entry of entries) {
    const file = "text" in entry ? new ZipDeflate(entry.path, { level: 3 }) : new ZipPassThrough(entry.path);
    zip.add(file);
    for await (const part of "text" in entry ? entry.text : [entry.bytes]) {
      file.push(typeof part === "string" ? Buffer.from(part) : part);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
