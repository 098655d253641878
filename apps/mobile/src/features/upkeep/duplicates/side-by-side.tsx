import { useMinistry } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import {
  formatDate,
  formatGrade,
  formatPhone,
  fullName,
  genderNames,
  joinWithAnd,
  mergeChoices,
  type MergeChoice,
} from "@lambkin/domain";
import { Badge, Card, Rows, Section, Text, Tick, toggled, Touchable } from "@lambkin/ui";
import { clsx } from "clsx";
import { capitalize } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PersonAvatar } from "../../../components/person-avatar";
import type { Side } from "./use-sides";

interface SidesProps {
  sides: readonly Side[];
  keptId: string;
}

export function RecordChoice({
  sides,
  keptId,
  onKeep,
}: SidesProps & { onKeep: (id: string) => void }): ReactElement {
  return (
    <Section title="Record to keep">
      <View role="radiogroup" aria-label="Record to keep" className="flex-row gap-2">
        {sides.map(({ person, family, familyName, relatives, isGuest }) => (
          <Card
            key={person.id}
            role="radio"
            aria-checked={person.id === keptId}
            highlighted={person.id === keptId}
            className="flex-1 items-start gap-1"
            onPress={() => onKeep(person.id)}
          >
            <View className="flex-row justify-between self-stretch pb-1">
              <PersonAvatar person={person} size="large" />
              <Tick checked={person.id === keptId} />
            </View>
            <Text variant="strong" className="self-stretch">
              {familyName} family
            </Text>
            <Text variant="small" className="self-stretch">
              {relatives.length > 0
                ? `With ${joinWithAnd(relatives.map(({ first }) => first))}`
                : "With nobody else"}
            </Text>
            {family?.address ? (
              <Text variant="small" className="self-stretch">
                {family.address}
              </Text>
            ) : null}
            {isGuest && <Badge tone="honey" label="Kiosk guest" />}
            {person.archived && <Badge label="Archived" />}
            {person.portal !== "off" && <Badge tone="meadow" label="On the portal" />}
          </Card>
        ))}
      </View>
    </Section>
  );
}

function detailsOf(person: Person, country: string): Record<MergeChoice, string | null> {
  const { photoKey, birthdate, gender, grade, school, phone, email } = person;
  return {
    name: fullName(person),
    photo: photoKey,
    birthdate: birthdate && formatDate(birthdate, "withYear"),
    gender: gender && genderNames[gender],
    grade: grade === null ? null : formatGrade(grade),
    school,
    phone: phone && formatPhone(phone, country),
    email,
  };
}

export interface DetailChoicesProps extends SidesProps {
  take: readonly MergeChoice[];
  onTake: (take: MergeChoice[]) => void;
}

function DetailRow({
  detail,
  sides,
  keptId,
  take,
  onTake,
}: DetailChoicesProps & { detail: MergeChoice }): ReactElement {
  const { country } = useMinistry();
  const values = sides.map(({ person }) => detailsOf(person, country)[detail]);
  const differs = values.every(Boolean) && values[0] !== values[1];

  const cells = sides.map(({ person }, at) => {
    const chosen = differs && (person.id === keptId) !== take.includes(detail);
    const shown =
      detail === "photo" && values[at] ? (
        <PersonAvatar person={person} />
      ) : (
        <Text
          variant={chosen ? "smallStrong" : "small"}
          color={chosen ? "clay-deep" : values[at] ? "ink" : "soft"}
        >
          {values[at] ?? "Blank"}
        </Text>
      );
    return differs ? (
      <Touchable
        key={person.id}
        role="radio"
        aria-checked={chosen}
        aria-label={detail === "photo" ? `Photo ${at + 1}` : undefined}
        onPress={() => chosen || onTake(toggled(take, detail))}
        className={clsx(
          "min-h-11 flex-1 justify-center rounded-field border px-3 py-1.5",
          chosen ? "border-clay bg-clay-wash" : "border-edge bg-card",
        )}
      >
        {shown}
      </Touchable>
    ) : (
      <View key={person.id} className="flex-1 justify-center">
        {shown}
      </View>
    );
  });

  return (
    <View className="gap-1 py-2.5">
      <Text variant="caps">{differs ? `${detail} · choose one` : detail}</Text>
      <View
        role={differs ? "radiogroup" : "group"}
        aria-label={capitalize(detail)}
        className="flex-row gap-2"
      >
        {cells}
      </View>
    </View>
  );
}

/** Each detail that either record has. Where both have one and they differ, a tap picks. */
export function DetailChoices(props: DetailChoicesProps): ReactElement {
  const { country } = useMinistry();
  const held = props.sides.map(({ person }) => detailsOf(person, country));
  return (
    <Rows>
      {mergeChoices
        .filter((detail) => held.some((details) => details[detail]))
        .map((detail) => (
          <DetailRow key={detail} detail={detail} {...props} />
        ))}
    </Rows>
  );
}
