import type { Storage } from "../storage";
import { indexedStorage } from "./indexed-storage";

export const storage: Storage = indexedStorage("lambkin");
