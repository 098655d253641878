import type { Storage } from "@lambkin/device";
import { difference } from "es-toolkit";
import { takingTurns } from "./turns";

/** At three bytes each at most, this keeps a piece under 500 KB. */
const pieceLength = 160_000;

type Head = { value: unknown } | { pieces: string[] };

function getPieceKeys(storedHead: string | null): string[] {
  return storedHead?.startsWith('{"pieces"') ? (JSON.parse(storedHead) as { pieces: string[] }).pieces : [];
}

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of an emoji would not survive the trip through native storage.
    const splitsPair = (text.codePointAt(start + pieceLength - 1) ?? 0) > 0xffff;
    const end = start + pieceLength + Number(splitsPair);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/** JSON values of any size, under one prefix of the device's storage. Its writes happen in the order asked. */
export class Shelf {
  private readonly inTurn = takingTurns();
  private wiped = false;

  constructor(
    private readonly storage: Storage,
    readonly prefix: string,
  ) {}

  /** Every value by its key. One that another tab is replacing at this moment is left out. */
  async readAll<T>(): Promise<Record<string, T>> {
    const keys = (await this.storage.keys()).filter((key) => this.isHeadKey(key));
    const entries = await Promise.all(keys.map((key) => this.readEntry(key)));
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Record<string, T>;
  }

  /** Reports each value that another tab writes, or `undefined` for a removed one. Returns the unsubscribe function. */
  onExternalChange(
    listener: (name: string, value: unknown) => void,
    onError: (error: unknown) => void,
  ): () => void {
    return this.storage.onExternalChange((key) => {
      if (this.isHeadKey(key))
        this.inTurn(async () => listener(...(await this.readEntry(key)))).catch(onError);
    });
  }

  /** The head is written last, so a write that is cut short leaves the old value whole. */
  write(name: string, value: unknown): Promise<void> {
    return this.enqueueWrite(name, (key) => {
      const text = JSON.stringify({ value } satisfies Head);
      return text.length <= pieceLength
        ? this.replaceHead(key, text)
        : this.storage.exclusively(key, () => this.writePieces(key, text));
    });
  }

  remove(name: string): Promise<void> {
    return this.enqueueWrite(name, (key) => this.replaceHead(key, null));
  }

  /** Empties the shelf for good: a write that arrives late stores nothing. */
  wipe(): Promise<void> {
    this.wiped = true;
    return this.inTurn(async () => {
      await Promise.all((await this.keysUnder(this.prefix)).map((key) => this.storage.remove(key)));
    });
  }

  private async writePieces(key: string, text: string): Promise<void> {
    const batch = `${key}#${Math.random().toString(36).slice(2)}`;
    const pieceByKey = new Map(cut(text).map((piece, index) => [`${batch}.${index}`, piece]));
    try {
      for (const [pieceKey, piece] of pieceByKey) await this.storage.set(pieceKey, piece);
      await this.storage.set(key, JSON.stringify({ pieces: [...pieceByKey.keys()] } satisfies Head));
    } finally {
      await this.removeOrphanedPieces(key);
    }
  }

  /** A failed write, a killed app or a second tab leaves pieces that would take the outbox's storage quota. */
  private async removeOrphanedPieces(key: string): Promise<void> {
    const currentKeys = getPieceKeys(await this.storage.get(key));
    const orphanedKeys = difference(await this.keysUnder(`${key}#`), currentKeys);
    await Promise.all(orphanedKeys.map((pieceKey) => this.storage.remove(pieceKey)));
  }

  private isHeadKey(key: string): boolean {
    return key.startsWith(this.prefix) && !key.includes("#");
  }

  private async readEntry(key: string): Promise<[name: string, value: unknown]> {
    return [decodeURIComponent(key.slice(this.prefix.length)), await this.read(key)];
  }

  private async read(key: string): Promise<unknown> {
    const head = JSON.parse((await this.storage.get(key)) ?? "{}") as Head;
    if (!("pieces" in head)) return head.value;
    const pieces = await Promise.all(head.pieces.map((piece) => this.storage.get(piece)));
    return pieces.includes(null) ? undefined : (JSON.parse(pieces.join("")) as { value: unknown }).value;
  }

  /** Stores a head without pieces, or removes the head if `text` is null, and then removes the old head's pieces. */
  private async replaceHead(key: string, text: string | null): Promise<void> {
    const oldHead = await this.storage.get(key);
    await (text === null ? this.storage.remove(key) : this.storage.set(key, text));
    await Promise.all(getPieceKeys(oldHead).map((piece) => this.storage.remove(piece)));
  }

  private enqueueWrite(name: string, write: (key: string) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (!this.wiped) await write(this.prefix + encodeURIComponent(name));
    });
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(prefix));
  }
}
