import {
  useDirectoryQuery,
  useMay,
  useMessageParentMutation,
  usePersonQuery,
  useThreadQuery,
} from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { counterpartsOf, fullName, joinWithAnd } from "@lambkin/domain";
import { Button, Callout, IconButton, Loaded, EmptyState, PageFrame } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useBarredFrom, useInviteParent } from "../../../components/portal-invite-switch";
import { useNavigator, type ScreenProps } from "../../../navigation/screens";
import { Composer } from "../thread/composer";
import { Messages } from "../thread/messages";

function Reply({ parent }: { parent: Person }): ReactElement {
  const { id: parentId, first, email, archived, portal } = parent;
  const send = useMessageParentMutation();
  const invite = useInviteParent();
  const canInvite = useMay("setPortalAccess") && email !== null && !archived;
  if (portal !== "off") {
    return (
      <Composer
        draftName={parentId}
        placeholder={`Write to ${first}`}
        onSend={(message) => send({ ...message, parentId })}
      />
    );
  }
  return (
    <>
      <Callout tone="honey" text={`${first} isn't on the portal, so a message here wouldn't reach them.`} />
      {canInvite && <Button icon="mail-outline" label={`Invite ${first}`} onPress={() => invite(parent)} />}
    </>
  );
}

function ParentThread({ parent }: { parent: Person }): ReactElement {
  const navigator = useNavigator();
  const household = useDirectoryQuery().data?.familyById.get(parent.familyId)?.people ?? [];
  const kids = joinWithAnd(counterpartsOf(parent, household).map((kid) => kid.first));
  const barredFrom = useBarredFrom()(parent);
  return (
    <PageFrame
      narrow
      title={fullName(parent)}
      above={kids && `Parent of ${kids}`}
      actions={
        <IconButton
          icon="person-outline"
          label={`Open ${parent.first}'s record`}
          onPress={() => navigator.navigate("Person", { personId: parent.id })}
        />
      }
      pinned={
        barredFrom !== "" && (
          <Callout
            tone="honey"
            icon="hand-left"
            lead={`Must not collect ${barredFrom}.`}
            text="Share nothing about them here."
          />
        )
      }
      footer={<Reply parent={parent} />}
    >
      <Messages
        query={useThreadQuery(parent.id)}
        parentId={parent.id}
        empty={
          <EmptyState
            title="No messages yet"
            message={`${parent.first} and those on your team who may text can read this. Other parents can't.`}
          />
        }
      />
    </PageFrame>
  );
}

export function ThreadDetail({ parentId }: { parentId: string }): ReactElement {
  return (
    <Loaded query={usePersonQuery(parentId)} as="page">
      {(parent) => <ParentThread parent={parent} />}
    </Loaded>
  );
}

export function ThreadScreen({ route }: ScreenProps<"Thread">): ReactElement {
  return <ThreadDetail parentId={route.params.parentId} />;
}
