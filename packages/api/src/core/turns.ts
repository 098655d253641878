import { Mutex } from "es-toolkit";

/** Gives a function that runs the steps handed to it one at a time, in order. */
export function takingTurns(): (step: () => Promise<void>) => Promise<void> {
  const mutex = new Mutex();
  return (step) =>
    mutex
      .acquire()
      .then(step)
      .finally(() => mutex.release());
}
