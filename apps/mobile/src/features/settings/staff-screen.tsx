import { useMe, useStaffQuery } from "@lambkin/api";
import type { StaffMember } from "@lambkin/contract";
import type { MemberStatus } from "@lambkin/domain";
import { Avatar, Badge, Button, Loaded, Page, Row, Rows, Section, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StaffSheet, type StaffSheetProps } from "./staff-sheet";

const sections: Record<MemberStatus, string> = {
  active: "Serving",
  invited: "Invited",
  disabled: "No longer serving",
};

function StaffRow({ member, onPress }: { member: StaffMember; onPress: () => void }): ReactElement {
  const { id, name, email, role, canText } = member;
  return (
    <Row
      title={id === useMe().id ? `${name} (you)` : name}
      leading={<Avatar name={name} />}
      onPress={onPress}
      detail={
        <View className="items-start gap-x-2 gap-y-1 wide:flex-row wide:flex-wrap wide:items-center">
          <Text variant="small" className="max-w-full">
            {email ?? "Helper with no sign-in"}
          </Text>
          {role === "admin" ? (
            <Badge tone="clay" label="Admin" />
          ) : (
            canText && <Badge tone="meadow" label="May text" />
          )}
        </View>
      }
    />
  );
}

export function StaffScreen(): ReactElement {
  const [editing, setEditing] = useState<Omit<StaffSheetProps, "onClose">>();
  return (
    <Page
      narrow
      title="Staff"
      actions={
        <Button size="small" icon="add" label="Invite" onPress={() => setEditing({ signsIn: true })} />
      }
    >
      <Loaded query={useStaffQuery()}>
        {(staff) =>
          Object.entries(sections).map(([status, title]) => {
            const members = staff.filter((member) => member.status === status);
            return (
              members.length > 0 && (
                <Section key={status} title={`${title} · ${members.length}`}>
                  <Rows>
                    {members.map((member) => (
                      <StaffRow
                        key={member.id}
                        member={member}
                        onPress={() => setEditing({ member, signsIn: member.email !== null })}
                      />
                    ))}
                  </Rows>
                </Section>
              )
            );
          })
        }
      </Loaded>
      <Button
        variant="dashed"
        icon="add"
        label="Add a helper with no email"
        onPress={() => setEditing({ signsIn: false })}
      />
      {editing && <StaffSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
