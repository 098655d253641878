// Vitest compiles only what it imports itself. A thread that the server starts gets its TypeScript from tsx.
import { isMainThread } from "node:worker_threads";

if (!isMainThread) (await import("tsx/esm/api")).register();
