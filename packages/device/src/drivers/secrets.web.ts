import type { Secrets } from "../storage";
import { indexedStorage } from "./indexed-storage";

/** A browser has no keychain. This is readable by our own origin alone. */
export const secrets: Secrets = indexedStorage("lambkin-secrets");
