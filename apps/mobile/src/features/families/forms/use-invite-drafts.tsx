import { explainFailure, useSetPortalAccessMutation } from "@lambkin/api";
import type { NewPerson } from "@lambkin/contract";
import { SwitchField, toast, toggled } from "@lambkin/ui";
import { useState, type ReactNode } from "react";
import type { PersonDraft } from "./person-draft";

export interface InviteDrafts {
  /** Nothing until the person has an email to invite. */
  switchFor: (person: PersonDraft) => ReactNode;
  /** For after the people are saved. It never rejects, or trying again would add them twice. */
  send: (people: readonly NewPerson[]) => Promise<void>;
}

/** The portal invitations asked for in a form whose parents aren't saved yet. */
export function useInviteDrafts(): InviteDrafts {
  const setAccess = useSetPortalAccessMutation();
  const [ids, setIds] = useState<string[]>([]);
  return {
    switchFor: ({ id, email }) =>
      email ? (
        <SwitchField
          label="Parent portal"
          hint="Emails an invitation when you save"
          value={ids.includes(id)}
          onChange={() => setIds(toggled(ids, id))}
        />
      ) : null,

    async send(people) {
      for (const { id, first } of people.filter((person) => person.email && ids.includes(person.id))) {
        await setAccess({ id, on: true }).catch((error: unknown) =>
          toast(`Saved, but ${first} isn't invited to the portal yet. ${explainFailure(error)}`, "alarm"),
        );
      }
    },
  };
}
