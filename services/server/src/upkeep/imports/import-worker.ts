// The entry of the thread that reads one file. Each server's bundle has it as an entry of this name.
import { workerData, type MessagePort } from "node:worker_threads";
import { Refusal } from "../../http/refusal";
import { readFile, type Reading, type ReadRequest } from "./reading/read-file";

export interface WorkerInput {
  request: ReadRequest;
  answerPort: MessagePort;
}

export type WorkerAnswer = { reading: Reading } | { refusal: Pick<Refusal, "code" | "message" | "fields"> };

const { request, answerPort } = workerData as WorkerInput;

async function answer(): Promise<WorkerAnswer> {
  try {
    return { reading: await readFile(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, fields: error.fields } };
  }
}

answerPort.postMessage(await answer());
