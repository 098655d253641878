import { randomInt } from "node:crypto";
import { signInCodeLength } from "@lambkin/contract";
import { limits } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { differenceInMinutes, subHours } from "date-fns";
import { and, desc, eq, gt } from "drizzle-orm";
import { Database } from "../database/database";
import { found, Refusal } from "../http/refusal";
import { Log } from "../log";
import { composeMail } from "../mail/letter";
import { Mailer, type Mail } from "../mail/mailer";
import { signInCodes } from "./auth.tables";
import { hashOf } from "./secrets";
import { Sessions } from "./sessions";

function codeMail(to: string, code: string): Mail {
  return composeMail({
    to,
    subject: `${code} is your Lambkin sign-in code`,
    heading: "Your sign-in code",
    paragraphs: [`Enter this code in Lambkin. It works once, for ${limits.codeMinutes} minutes.`],
    code,
    footnote: "If you didn't ask for it, you can ignore this email.",
  });
}

const wrongCode = new Refusal("wrong_code", "That code isn't right. Use the one in the newest email.");

/** Nothing here looks at who is a member, so the answers can't show whether an address is known. */
@Injectable()
export class SignInService {
  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
    private readonly sessions: Sessions,
    private readonly log: Log,
  ) {}

  async sendCode(email: string): Promise<void> {
    const code = String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, "0");
    const { id } = await this.inTurn(email, async () => {
      const lastHour = gt(signInCodes.createdAt, subHours(new Date(), 1).toISOString());
      const sent = await this.db.orm.$count(signInCodes, and(eq(signInCodes.email, email), lastHour));
      if (sent >= limits.codesPerHour) {
        throw new Refusal(
          "too_many",
          "That's a lot of codes for one hour. Use the newest one, or try again later.",
        );
      }
      const row = { email, codeHash: hashOf(email + code) };
      return found(await this.db.orm.insert(signInCodes).values(row).returning(), "code");
    });

    try {
      await this.mailer.send(codeMail(email, code));
    } catch (error) {
      this.log.fault("sign-in mail failed", error);
      // An unsent code counts toward the hourly limit only if it was tried, so an SMTP outage adds no guesses.
      await this.inTurn(email, () =>
        this.db.orm.delete(signInCodes).where(and(eq(signInCodes.id, id), eq(signInCodes.tries, 0))),
      );
      throw new Refusal(
        "unavailable",
        "We couldn't send the email. Check the address, and try again in a minute.",
      );
    }
  }

  async verify(email: string, code: string): Promise<string> {
    // The refusal is thrown after the commit, so that a wrong try is counted.
    const outcome = await this.inTurn(
      email,
      async () => (await this.spendTry(email, code)) ?? this.sessions.open(email),
    );
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  private async spendTry(email: string, code: string): Promise<Refusal | undefined> {
    const { orm } = this.db;
    const forEmail = eq(signInCodes.email, email);
    const [newest] = await orm
      .select()
      .from(signInCodes)
      .where(forEmail)
      .orderBy(desc(signInCodes.id))
      .limit(1);
    if (!newest) return wrongCode;
    if (newest.used || differenceInMinutes(new Date(), newest.createdAt) >= limits.codeMinutes) {
      return new Refusal("code_expired", "That code has expired. Send yourself a new one.");
    }
    if (newest.tries >= limits.codeTries)
      return new Refusal("too_many", "Too many tries. Send yourself a new code.");

    const used = newest.codeHash === hashOf(email + code);
    await orm
      .update(signInCodes)
      .set({ used, tries: newest.tries + 1 })
      .where(eq(signInCodes.id, newest.id));
    return used ? undefined : wrongCode;
  }

  /** One call at a time for each email, so that calls made together can't slip past a limit. */
  private inTurn<T>(email: string, work: () => Promise<T>): Promise<T> {
    return this.db.transaction(async () => {
      await this.db.lock(`sign-in ${email}`);
      return work();
    });
  }
}
