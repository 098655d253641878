import { setImmediate as breathe } from "node:timers/promises";
import { unpackColumnChoices, type ImportQuestion, type ImportReport, type Input } from "@lambkin/contract";
import { dateIn } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { chunk, Mutex, sortBy, uniqBy } from "es-toolkit";
import type { MemberCaller } from "../../auth/caller";
import { Database } from "../../database/database";
import { ownRows } from "../../database/scope";
import { Directory } from "../../families/directory";
import { families, mergedPeople } from "../../families/families.tables";
import { FamilyRecords } from "../../families/family-records";
import { Refusal } from "../../http/refusal";
import { warnOfDifferences } from "./blanks";
import type { Warn } from "./household";
import { ImportWriter } from "./import-writer";
import { KnownPeople } from "./known-people";
import { Matcher, type MatchedFamily } from "./matching";
import { readOffThread } from "./read-off-thread";
import type { Reading } from "./reading/read-file";
import { addToTally, emptyTally, type Tally } from "./tally";

/** Few enough that a check-in never waits long for its turn. */
const familiesAtOnce = 250;

/** For a script, which has no screen to answer on. */
const howToAnswer: Record<ImportQuestion["about"], string> = {
  sheet: "Add sheet=0 for the first of them, sheet=1 for the second, and so on.",
  columns: "Add columns=3:custodyNote,7:skip or the like, counting from 0.",
  dateOrder: "Add dateOrder=month-first or dateOrder=day-first.",
};

@Injectable()
export class ImportsService {
  /** One file at a time, which is what bounds the process's memory. */
  private readonly turn = new Mutex();

  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly writer: ImportWriter,
  ) {}

  async run(
    caller: MemberCaller,
    { commit, columns, ...file }: Input<"importPeople">,
  ): Promise<ImportReport> {
    const { country, timezone } = caller.ministry;
    await this.turn.acquire();
    try {
      const today = dateIn(timezone, new Date());
      const reading = await readOffThread({ ...file, country, today, columns: unpackColumnChoices(columns) });
      const tally = await (commit ? this.commit(caller, reading) : this.match(caller, reading));
      const warnings = uniqBy(reading.warnings, ({ row, message }) => `${row} ${message}`);
      return { ...reading, ...tally, warnings: sortBy(warnings, ["row"]), committed: commit };
    } finally {
      this.turn.release();
    }
  }

  private async commit(caller: MemberCaller, reading: Reading): Promise<Tally> {
    const { questions } = reading;
    if (questions.length > 0) {
      const fields = Object.fromEntries(questions.map(({ about }) => [about, howToAnswer[about]]));
      throw new Refusal("choice_needed", questions.map(({ message }) => message).join(" "), fields);
    }
    let tally = emptyTally();
    await this.directory.edit(caller, async () => {
      const changed: string[] = [];
      tally = await this.match(caller, reading, async (batch) => {
        changed.push(...(await this.writer.write(caller, batch)));
      });
      return changed;
    });
    return { ...tally, preview: [] };
  }

  /** The preview and the commit take this same path, so that what is shown is what is saved. */
  private async match(
    caller: MemberCaller,
    { households, warnings }: Reading,
    save: (batch: MatchedFamily[]) => Promise<void> = () => breathe(),
  ): Promise<Tally> {
    const warn: Warn = (row, message) => warnings.push({ row, message });
    const matcher = new Matcher(caller.ministry.id, await this.knownPeople(caller), warn);
    const tally = emptyTally();
    // Taken off the list as they go, so that a large file's memory is freed along the way.
    while (households.length > 0) {
      const batch = households.splice(0, familiesAtOnce).map((household) => matcher.match(household));
      for (const family of batch) {
        warnOfDifferences(family, warn);
        addToTally(tally, family);
      }
      await save(batch);
    }
    return tally;
  }

  private async knownPeople(caller: MemberCaller): Promise<KnownPeople> {
    const { orm } = this.db;
    const known = new KnownPeople();
    const all = await orm.select({ id: families.id }).from(families).where(ownRows(caller, families));
    for (const ids of chunk(
      all.map(({ id }) => id),
      familiesAtOnce,
    )) {
      for (const family of await this.records.load(caller, ids)) known.add(family);
    }
    for (const merge of await orm.select().from(mergedPeople).where(ownRows(caller, mergedPeople))) {
      known.addMerge(merge);
    }
    return known;
  }
}
