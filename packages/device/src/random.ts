import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** From random bytes, because a browser hides `randomUUID` on a page that isn't served over https. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

export function drawFrom<Item>(items: readonly Item[]): Item | undefined {
  const [random = 0] = getRandomValues(new Uint32Array(1));
  return items[random % items.length];
}
