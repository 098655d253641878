import { useMinistry } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { dateIn, formatAge, formatGrade, formatPhone, fullName } from "@lambkin/domain";
import { Row, Text, type RowProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { CareBadges } from "./care-badges";
import { PersonAvatar } from "./person-avatar";

/** "8 years · Grade 3" for a kid, and the phone number for a parent. */
export function usePersonLine({
  kind,
  birthdate,
  grade,
  phone,
}: Pick<Person, "kind" | "birthdate" | "grade" | "phone">): string {
  const { timezone, country } = useMinistry();
  if (kind === "parent") return phone ? formatPhone(phone, country) : "No phone";
  const age = birthdate && formatAge(birthdate, dateIn(timezone, new Date()));
  return [age, grade !== null && formatGrade(grade)].filter(Boolean).join(" · ");
}

export interface PersonRowProps extends Omit<RowProps, "title" | "leading" | "detail"> {
  person: Person;
  /** In place of their age and grade, or phone. */
  detail?: string;
}

/** A person in any list, with their photo and care badges. */
export function PersonRow({ person, detail, ...row }: PersonRowProps): ReactElement {
  const usual = usePersonLine(person);
  const line = detail ?? usual;
  return (
    <Row
      {...row}
      title={fullName(person)}
      leading={<PersonAvatar person={person} />}
      detail={
        <>
          {line ? <Text variant="small">{line}</Text> : null}
          <CareBadges people={[person]} />
        </>
      }
    />
  );
}
