import type { Person } from "@lambkin/contract";
import { fullName, type PersonKind } from "@lambkin/domain";
import { Segmented, type Option } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PersonPicker } from "../../../components/person-picker";

export interface PairPickerProps {
  onPick: (people: [Person, Person]) => void;
  onClose: () => void;
}

const kinds: Option<PersonKind>[] = [
  { value: "kid", label: "Kids" },
  { value: "parent", label: "Parents" },
];

/** For duplicates that share nothing a rule could see, such as a kid entered once by a nickname. */
export function PairPicker({ onPick, onClose }: PairPickerProps): ReactElement {
  const [kind, setKind] = useState<PersonKind>("kid");
  const [first, setFirst] = useState<Person>();

  function pick(person: Person): void {
    if (!first || first.id === person.id) return setFirst(first ? undefined : person);
    onClose();
    onPick([first, person]);
  }
  return (
    <PersonPicker
      title={first ? `Who else is ${fullName(first)}?` : "Who is here twice?"}
      kind={kind}
      ticked={first ? [first.id] : []}
      footer={!first && <Segmented options={kinds} value={kind} onChange={setKind} />}
      onPick={pick}
      onClose={onClose}
    />
  );
}
