// A list in one cell of a spreadsheet, such as a kid's tags: as people type it, and as the export writes it.

export function writeList(items: readonly string[]): string {
  return items.map((item) => (/[,;|\n"()]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item)).join("; ");
}

/** A separator inside quotes or brackets is part of its item. */
export function readList(cell: string): string[] {
  const items = cell.matchAll(/ *"((?:[^"]|"")*)"(?= *(?:[,;|\n]|$))|(?:\([^()]*\)|[^,;|\n])+/g);
  return [...items].map(([plain, quoted]) => (quoted?.replaceAll('""', '"') ?? plain).trim()).filter(Boolean);
}
