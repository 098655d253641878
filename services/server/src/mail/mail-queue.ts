import { Injectable } from "@nestjs/common";
import { Jobs } from "../jobs/jobs";
import { composeMail, type Letter } from "./letter";
import { Mailer } from "./mailer";

/** Mail that nobody is waiting on: it is sent after the commit, and retried while the mail server is down. */
@Injectable()
export class MailQueue {
  readonly add: (letters: Letter | Letter[]) => Promise<void>;

  constructor(jobs: Jobs, mailer: Mailer) {
    this.add = jobs.define("mail", (letter: Letter) => mailer.send(composeMail(letter)));
  }
}
