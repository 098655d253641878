// The entry of the thread that reads one file. Each server's bundle has it as an entry of this name.
import { parentPort, workerData } from "node:worker_threads";
import { Refusal } from "../../http/refusal";
import { readFile, type Reading, type ReadRequest } from "./reading/read-file";

export type WorkerAnswer = { reading: Reading } | { refusal: Pick<Refusal, "code" | "message" | "fields"> };

async function answer(): Promise<WorkerAnswer> {
  try {
    return { reading: await readFile(workerData as ReadRequest) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, fields: error.fields } };
  }
}

parentPort?.postMessage(await answer());
