import { Avatar, Row, type RowProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { CareBadges } from "../../components/care-badges";
import { PersonAvatar } from "../../components/person-avatar";
import type { Stay } from "./roster";

export interface StayRowProps extends Omit<RowProps, "title" | "leading" | "detail"> {
  stay: Stay;
  detail: ReactElement | false;
}

/** A kid or a staff member, in a list that holds both. */
export function StayRow({ stay: { name, kid }, detail, ...row }: StayRowProps): ReactElement {
  return (
    <Row
      {...row}
      title={name}
      leading={kid ? <PersonAvatar person={kid} /> : <Avatar name={name} tone="plain" />}
      detail={
        <>
          {detail}
          {kid && <CareBadges people={[kid]} />}
        </>
      }
    />
  );
}
