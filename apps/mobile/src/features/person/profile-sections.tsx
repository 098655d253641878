import { useMay, useMinistry, useSetup } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { formatDate, formatGrade, formatPhone, genderNames } from "@lambkin/domain";
import { Card, IconButton, Rows, Section } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Fact } from "../../components/fact";
import { PortalInviteSwitch } from "../../components/portal-invite-switch";
import { call, writeTo } from "../../components/reach-out";

export function ProfileSection({
  kid: { birthdate, gender, grade, school, tagIds },
}: {
  kid: Person;
}): ReactElement {
  const tags = useSetup().tags.filter((tag) => tagIds.includes(tag.id));
  const facts = {
    Birthdate: birthdate && formatDate(birthdate, "withYear"),
    Gender: gender && genderNames[gender],
    Grade: grade === null ? null : formatGrade(grade),
    School: school,
  };
  return (
    <Section title="Profile">
      <Card>
        <View className="-my-2 flex-row flex-wrap">
          {Object.entries(facts).map(([label, value]) => (
            <View key={label} className="w-1/2 pr-2">
              <Fact label={label} value={value} />
            </View>
          ))}
          {tags.length > 0 && (
            <View className="w-full">
              <Fact label="Tags" value={tags.map((tag) => tag.name).join(", ")} />
            </View>
          )}
        </View>
      </Card>
    </Section>
  );
}

export function ContactSection({ parent }: { parent: Person }): ReactElement {
  const { first, phone, email, noTexts, archived } = parent;
  const mayInvite = useMay("setPortalAccess") && !archived;
  const { country } = useMinistry();
  return (
    <Section title="Contact">
      <Rows>
        <Fact
          label="Phone"
          value={phone && formatPhone(phone, country)}
          detail={noTexts ? "Asked for no texts" : null}
        >
          {phone ? (
            <IconButton icon="call-outline" label={`Call ${first}`} onPress={() => call(phone)} />
          ) : null}
        </Fact>
        <Fact label="Email" value={email}>
          {email ? (
            <IconButton icon="mail-outline" label={`Email ${first}`} onPress={() => writeTo(email)} />
          ) : null}
        </Fact>
        {mayInvite && (
          <View className="-mx-1 py-2.5">
            <PortalInviteSwitch person={parent} />
          </View>
        )}
      </Rows>
    </Section>
  );
}
