import { useDirectoryQuery, useMay, useSetPortalAccessMutation } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { joinWithAnd, mayKnowOf } from "@lambkin/domain";
import { Button, confirm, SwitchField, toast } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The kids that a parent must not collect, such as "Mia and Eli". Empty where there are none. */
export function useBarredFrom(): (parent: Person) => string {
  const kids = useDirectoryQuery().data?.kids ?? [];
  return ({ id }) => joinWithAnd(kids.filter((kid) => !mayKnowOf(id, kid)).map((kid) => kid.first));
}

/** Mails one parent an invitation, after a question where they are barred from a kid. */
export function useInviteParent(): (parent: Person) => Promise<void> {
  const setAccess = useSetPortalAccessMutation();
  const barredFromOf = useBarredFrom();
  return async (parent) => {
    const { id, first, email } = parent;
    const barredFrom = barredFromOf(parent);
    const agreed =
      barredFrom === "" ||
      (await confirm({
        title: `Let ${first} into the portal?`,
        message: `${first} must not collect ${barredFrom}, and won't see announcements meant only for their parents.`,
        yes: "Send invitation",
      }));
    if (!agreed) return;
    await setAccess({ id, on: true });
    toast(`Invitation sent to ${email}`);
  };
}

function standingOf({ portal, email }: Person): string {
  if (portal === "joined") return "Joined";
  if (portal === "invited") return "Invited, and hasn't signed in yet";
  return email ? "Emails an invitation" : "Save an email for them first";
}

/** For admins, on a saved parent. It acts at once, apart from any form around it. */
export function PortalInviteSwitch({ person }: { person: Person }): ReactNode {
  const setAccess = useSetPortalAccessMutation();
  const invite = useInviteParent();
  const parent = useDirectoryQuery().data?.personById.get(person.id) ?? person;
  if (!useMay("setPortalAccess") || parent.kind !== "parent" || parent.archived) return null;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Take ${parent.first} off the portal?`,
      message:
        "They lose access at once. Their announcements and messages are kept, should you invite them again.",
      yes: "Turn off",
      danger: true,
    });
    if (agreed) await setAccess({ id: parent.id, on: false });
  }

  return (
    <View>
      <SwitchField
        label="Parent portal"
        hint={standingOf(parent)}
        value={parent.portal !== "off"}
        onChange={(on): unknown => (on ? invite(parent) : remove())}
      />
      {parent.portal === "invited" && (
        <Button
          variant="text"
          size="small"
          label="Send the invitation again"
          className="-ml-3 self-start"
          onPress={() => invite(parent)}
        />
      )}
    </View>
  );
}
