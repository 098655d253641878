import { once } from "node:events";
import { dirname, extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";
import { Refusal } from "../../http/refusal";
import type { WorkerAnswer, WorkerInput } from "./import-worker";
import type { Reading, ReadRequest } from "./reading/read-file";

// The worker's entry lies beside this file, in the source and in a bundle alike.
const here = fileURLToPath(import.meta.url);
const entry = join(dirname(here), `import-worker${extname(here)}`);

const resourceLimits = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 12 };
const patienceMs = 90_000;

/** Reads a file in a thread of its own, so that check-ins keep answering and its memory is given back after. */
export async function readOffThread(request: ReadRequest): Promise<Reading> {
  const { port1: receivingPort, port2: answerPort } = new MessageChannel();
  const workerData: WorkerInput = { request, answerPort };
  const worker = new Worker(entry, { workerData, transferList: [answerPort], resourceLimits });
  try {
    const signal = AbortSignal.timeout(patienceMs);
    // The message is deserialized after the exit, so that two heaps never hold the file's rows at once.
    await once(worker, "exit", { signal });
    const answer = receiveMessageOnPort(receivingPort)?.message as WorkerAnswer;
    if ("reading" in answer) return answer.reading;
    throw new Refusal(answer.refusal.code, answer.refusal.message, answer.refusal.fields);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== "ERR_WORKER_OUT_OF_MEMORY" && code !== "ABORT_ERR") throw error;
    throw new Refusal(
      "too_large",
      "This file holds too much to read at once. Split it, and import the parts.",
    );
  } finally {
    receivingPort.close();
    await worker.terminate();
  }
}
