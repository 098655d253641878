import type { Draft } from "@lambkin/contract";
import { dateIn } from "@lambkin/domain";
import { Unreachable, useDevice, useDirectWrite, useMinistry, useStanding, type DirectWrite } from "../core";

export function useImportPeopleMutation(): DirectWrite<"importPeople"> {
  return useDirectWrite("importPeople");
}

/** The device fetches the zip by itself, since with photos it may not fit in a phone's memory. */
export function useExportEverythingMutation(): (input: Draft<"exportEverything">) => Promise<void> {
  const { transport, token } = useStanding().workspace.line;
  const { files } = useDevice();
  const { name, timezone } = useMinistry();
  return async (input) => {
    const fetched = await files.shareFrom(transport.locate({ route: "exportEverything", input, token }), {
      name: `${name} ${dateIn(timezone, new Date())}.zip`,
      contentType: "application/zip",
    });
    if (!fetched) throw new Unreachable("exportEverything");
  };
}
