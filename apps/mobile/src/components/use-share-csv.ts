import { useDevice, useMe } from "@lambkin/api";
import { writeCsv, type CsvCell } from "@lambkin/domain";
import { kebabCase } from "es-toolkit";

export interface CsvReport {
  /** In plain words. It becomes the file's name. */
  title: string;
  header: readonly string[];
  rows: readonly (readonly CsvCell[])[];
}

/** Hands a report to the share sheet, or downloads it. Undefined for all but admins. */
export function useShareCsv(): ((report: CsvReport) => Promise<void>) | undefined {
  const { files } = useDevice();
  if (useMe().role !== "admin") return undefined;
  return ({ title, header, rows }) =>
    files.share({
      name: `${kebabCase(title)}.csv`,
      contentType: "text/csv",
      contents: writeCsv(header, rows),
    });
}
