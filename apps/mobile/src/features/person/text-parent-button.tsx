import type { Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { Button } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useTextParents } from "../../components/use-text-parents";

export function TextParentButton({ person }: { person: Person }): ReactNode {
  const textParents = useTextParents();
  if (!textParents || person.archived) return null;
  const to =
    person.kind === "kid"
      ? { label: `${person.first}'s parents`, kidIds: [person.id] }
      : { label: fullName(person), parentIds: [person.id] };
  return (
    <Button
      variant="quiet"
      size="small"
      icon="chatbubble-outline"
      label="Text parent"
      className="grow"
      onPress={() => textParents(to)}
    />
  );
}
