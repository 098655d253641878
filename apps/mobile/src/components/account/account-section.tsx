import { useLeavingMutation, useMe, useStanding } from "@lambkin/api";
import { Avatar, confirm, Row, Rows, Section } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useConfirmOutboxDiscard, useEmptyOutbox } from "../use-empty-outbox";
import { ProfileSheet } from "./profile-sheet";

const everywhere = {
  title: "Sign out everywhere?",
  message: "Every phone and browser that you use, this one too, will need a new code.",
  yes: "Sign out everywhere",
};

const forGood = {
  title: "Delete your account?",
  message:
    "You lose your access to every ministry on this server. What you recorded stays, without your name. Family records stay with the ministry.",
  yes: "Delete my account",
  danger: true,
};

/** For staff and parents alike. */
export function AccountSection(): ReactElement {
  const { client } = useStanding();
  const { name, email } = useMe();
  const emptyOutbox = useEmptyOutbox();
  const confirmOutboxDiscard = useConfirmOutboxDiscard();
  const signOutEverywhere = useLeavingMutation("signOutEverywhere");
  const deleteAccount = useLeavingMutation("deleteAccount");
  const [editing, setEditing] = useState(false);

  return (
    <Section title="My account">
      <Rows>
        <Row title={name} detail={email} leading={<Avatar name={name} />} onPress={() => setEditing(true)} />
        <Row
          title="Sign out"
          leading={<Avatar icon="log-out-outline" tone="plain" />}
          trailing={null}
          onPress={async () => (await emptyOutbox()) && client.signOut()}
        />
        <Row
          title="Sign out everywhere"
          detail="For a lost or borrowed device"
          leading={<Avatar icon="phone-portrait-outline" tone="plain" />}
          trailing={null}
          onPress={async () =>
            (await confirm(everywhere)) && (await confirmOutboxDiscard()) && signOutEverywhere({})
          }
        />
        <Row
          title="Delete my account"
          titleColor="alarm"
          leading={<Avatar icon="person-remove-outline" tone="alarm" />}
          trailing={null}
          onPress={async () =>
            (await confirm(forGood)) && (await confirmOutboxDiscard()) && deleteAccount({})
          }
        />
      </Rows>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Section>
  );
}
