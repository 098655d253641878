import { useMay } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { Button, GoBackContext } from "@lambkin/ui";
import { useContext, useState, type ReactNode } from "react";
import { PersonSheet } from "../forms/person-sheet";
import { RemovalSheet } from "../removal/removal-sheet";

export function FamilyActions({ family }: { family: Family }): ReactNode {
  const goBack = useContext(GoBackContext);
  const [sheet, setSheet] = useState<"add" | "remove">();
  const close = (): void => setSheet(undefined);
  if (!useMay("addPerson")) return null;
  return (
    <>
      {!family.archived && (
        <Button variant="dashed" icon="add" label="Add a person" onPress={() => setSheet("add")} />
      )}
      <Button
        variant="text"
        size="small"
        label={family.archived ? "Delete this family" : "Archive or delete this family"}
        className="self-center"
        onPress={() => setSheet("remove")}
      />
      {sheet === "add" && <PersonSheet family={family} onClose={close} />}
      {sheet === "remove" && <RemovalSheet family={family} onClose={close} onDeleting={goBack} />}
    </>
  );
}
