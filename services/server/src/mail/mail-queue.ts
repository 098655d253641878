import { Injectable } from "@nestjs/common";
import { Jobs } from "../jobs/jobs";
import { composeMail, type Letter } from "./letter";
import { Mailer } from "./mailer";

/** Mail that nobody is waiting on: it is sent after the commit, and retried while the mail server is down. */
@Injectable()
export class MailQueue {
  readonly add: (letter: Letter) => Promise<void>;
  /** Enqueues at low priority, so that thousands of letters delay no push and no single letter. */
  readonly addBatch: (letters: Letter[]) => Promise<void>;

  constructor(jobs: Jobs, mailer: Mailer) {
    const sendLetter = (letter: Letter): Promise<void> => mailer.send(composeMail(letter));
    this.add = jobs.define("mail", sendLetter);
    this.addBatch = jobs.define("batch-mail", sendLetter, { last: true });
  }
}
