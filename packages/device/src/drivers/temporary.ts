import { File, Paths } from "expo-file-system";

/** Only the app's own copy, never the original in somebody's library. */
export function discardTemporary(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
