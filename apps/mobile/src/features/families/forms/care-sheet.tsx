import { useUpdatePersonMutation } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { pick } from "es-toolkit";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";
import { CareFields } from "./care-fields";
import { useCareEdits } from "./use-care-edits";

/** The care notes alone, for when a parent mentions something at the door. */
export function CareSheet({ kid, onClose }: { kid: Person; onClose: () => void }): ReactElement {
  const updatePerson = useUpdatePersonMutation();
  const form = useRouteForm(
    "addPerson",
    pick(kid, ["id", "familyId", "kind", "first", "last", "allergies", "specialNeeds"]),
  );
  const { edits, conflictIn } = useCareEdits(form, kid);
  return (
    <FormSheet
      title={`Care notes for ${kid.first}`}
      form={form}
      onSave={() => updatePerson({ ...edits, id: kid.id })}
      onClose={onClose}
    >
      <CareFields form={form} conflictIn={conflictIn} />
    </FormSheet>
  );
}
