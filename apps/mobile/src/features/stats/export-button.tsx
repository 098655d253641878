import { IconButton } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useShareCsv, type CsvReport } from "../../components/use-share-csv";

/** The report is a function, so that it is only written when somebody asks. */
export function ExportButton({ report }: { report: () => CsvReport }): ReactNode {
  const shareCsv = useShareCsv();
  return (
    shareCsv && <IconButton icon="share-outline" label="Export CSV" onPress={() => shareCsv(report())} />
  );
}
