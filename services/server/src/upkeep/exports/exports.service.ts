import { addAbortSignal, Readable } from "node:stream";
import type { Input } from "@lambkin/contract";
import { csvLines, writeCsv, type CsvCell, type Place } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { Addresses } from "../../addresses";
import type { MemberCaller } from "../../auth/caller";
import { ownRows } from "../../database/scope";
import { Refusal } from "../../http/refusal";
import { photos } from "../../photos/photos.tables";
import type { ExportFile, Worded } from "./export-file";
import { ministryFiles } from "./ministry-files";
import { peopleFiles, photoPath } from "./people-files";
import { Snapshot } from "./snapshot";
import { zipStream, type ZipEntry } from "./zip-stream";

const rowsAtOnce = 1_000;
const photosAtOnce = 10;
/** Each download holds a database connection outside the pool until it ends. */
const maxDownloadsPerMinistry = 2;
const downloadTimeoutMs = 60 * 60_000;

function cellOf(value: unknown, write: Worded["write"] | undefined, place: Place): CsvCell {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return write && value !== null ? write(value as never, place) : (value as CsvCell);
}

async function* csvOf(caller: MemberCaller, snapshot: Snapshot, file: ExportFile): AsyncGenerator<string> {
  const columns = Object.values(file.columns).map((it) =>
    "write" in it ? it : { value: it, write: undefined },
  );
  const values = sql.join(
    columns.map(({ value }) => value),
    sql`, `,
  );
  const query = sql`select ${values} from ${file.of} where ${ownRows(caller, file.of)}
    order by ${sql.join(file.order, sql`, `)}`;

  yield writeCsv(Object.keys(file.columns), []);
  for await (const rows of snapshot.pages(query, rowsAtOnce)) {
    yield csvLines(
      rows.map((row) => columns.map(({ write }, at) => cellOf(row[at], write, caller.ministry))),
    );
  }
}

@Injectable()
export class ExportsService {
  private readonly ministryIdByDownload = new Map<Readable, string>();

  constructor(private readonly addresses: Addresses) {}

  zip(caller: MemberCaller, input: Input<"exportEverything">): Readable {
    const activeCount = [...this.ministryIdByDownload.values()].filter(
      (id) => id === caller.ministry.id,
    ).length;
    if (activeCount >= maxDownloadsPerMinistry) {
      throw new Refusal("too_many", "An export is already downloading. Try again when it has finished.");
    }
    const download = Readable.from(zipStream(this.entries(caller, input)), { objectMode: false });
    this.ministryIdByDownload.set(download, caller.ministry.id);
    download.once("close", () => this.ministryIdByDownload.delete(download));
    // The timeout frees the slot of a client that stops reading without closing its socket.
    return addAbortSignal(AbortSignal.timeout(downloadTimeoutMs), download);
  }

  private async *entries(caller: MemberCaller, input: Input<"exportEverything">): AsyncGenerator<ZipEntry> {
    const snapshot = new Snapshot(this.addresses.databaseUrl);
    try {
      await snapshot.open(caller.ministry.timezone);
      for (const file of [...peopleFiles, ...ministryFiles]) {
        yield { path: `${file.name}.csv`, text: csvOf(caller, snapshot, file) };
      }
      if (!input.photos) return;
      const query = sql`select ${photoPath}, ${photos.full} from ${photos} where ${ownRows(caller, photos)}`;
      for await (const rows of snapshot.pages<[string, Buffer]>(query, photosAtOnce)) {
        yield* rows.map(([path, bytes]) => ({ path, bytes }));
      }
    } finally {
      await snapshot.close();
    }
  }
}
