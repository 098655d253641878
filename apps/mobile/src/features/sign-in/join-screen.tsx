import { useEnterMinistryMutation, useStanding } from "@lambkin/api";
import { roleNames } from "@lambkin/domain";
import { Avatar, Button, Callout, Row, Rows } from "@lambkin/ui";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { WelcomePage } from "./welcome-page";

export function JoinScreen({ navigation }: ScreenProps<"Join">): ReactNode {
  const { session, client } = useStanding();
  const choose = useEnterMinistryMutation("chooseMinistry");
  const [waiting, setWaiting] = useState(false);
  if (session?.kind !== "account") return null;

  const { email, memberships } = session.account;
  const invited = memberships.length > 0;
  return (
    <WelcomePage
      title={invited ? "Choose a ministry" : "You're signed in"}
      message={invited ? `Signed in as ${email}.` : `${email} isn't part of a ministry yet.`}
    >
      {invited && (
        <Rows>
          {memberships.map(({ ministry, member, grants }) => (
            <Row
              key={ministry.id}
              title={ministry.name}
              detail={roleNames[grants.includes("staff") ? member.role : "parent"]}
              leading={<Avatar name={ministry.name} />}
              onPress={() => choose({ ministryId: ministry.id })}
            />
          ))}
        </Rows>
      )}
      {waiting && !invited && (
        <Callout
          tone="honey"
          icon="mail"
          text={`Ask your children's pastor to invite ${email}. The invitation will show up here by itself.`}
        />
      )}
      <Button
        label="Create a ministry"
        variant={invited || waiting ? "outline" : "main"}
        onPress={() => navigation.navigate("NewMinistry")}
      />
      {!invited && !waiting && (
        <Button variant="outline" label="I'm waiting for an invite" onPress={() => setWaiting(true)} />
      )}
      <Button variant="text" label="Sign out" onPress={() => client.signOut()} />
    </WelcomePage>
  );
}
