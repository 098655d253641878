import { useInviteToPortalMutation, useMay } from "@lambkin/api";
import type { Announcement, Person } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import { Button, confirm, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useInviteParent } from "../../../components/portal-invite-switch";
import { useTextParents } from "../../../components/use-text-parents";
import { ParentsSection } from "./parents-section";

export interface OffPortalProps {
  parents: readonly Person[];
  wording: Pick<Announcement, "title" | "body">;
}

/** The parents whom an announcement is meant for but can't reach, and the two ways to reach them. */
export function OffPortal({ parents, wording: { title, body } }: OffPortalProps): ReactElement {
  const mayInvite = useMay("inviteToPortal");
  const inviteOne = useInviteParent();
  const inviteMany = useInviteToPortalMutation();
  const textParents = useTextParents();
  const withEmail = parents.filter((parent) => parent.email);

  async function inviteAll(): Promise<void> {
    const agreed = await confirm({
      title: `Invite ${counted(withEmail.length, "parent")}?`,
      message:
        "Each gets an email. We leave out anyone who must not collect a kid, or whose email another parent already signs in with.",
      yes: "Send invitations",
    });
    if (!agreed) return;
    const { invited } = await inviteMany({ parentIds: withEmail.map(({ id }) => id) });
    const leftOut = withEmail.length - invited;
    toast(`${counted(invited, "invitation")} sent${leftOut > 0 ? `, ${leftOut} left out` : ""}`);
  }

  const textAll = (): void =>
    textParents?.({
      label: "Parents not on the portal",
      parentIds: parents.map(({ id }) => id),
      body: [title, body].filter(Boolean).join("\n"),
    });

  return (
    <ParentsSection
      title="Not on the portal"
      parents={parents}
      trailingOf={(parent) =>
        mayInvite &&
        parent.email !== null && (
          <Button
            variant="text"
            size="small"
            label="Invite"
            aria-label={`Invite ${parent.first}`}
            className="-mr-3"
            onPress={() => inviteOne(parent)}
          />
        )
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {mayInvite && withEmail.length > 1 && (
          <Button
            variant="quiet"
            size="small"
            icon="mail-outline"
            label="Invite all"
            className="grow"
            onPress={inviteAll}
          />
        )}
        {textParents && (
          <Button
            variant="quiet"
            size="small"
            icon="chatbubble-outline"
            label="Text them"
            className="grow"
            onPress={textAll}
          />
        )}
      </View>
    </ParentsSection>
  );
}
