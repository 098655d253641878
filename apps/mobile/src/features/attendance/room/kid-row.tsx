import { Row, Text, type RowProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { CareNotes } from "../../../components/care-badges";
import { PersonAvatar } from "../../../components/person-avatar";
import type { KidStay } from "../roster";
import { StayFlags } from "../stay-badges";

export interface KidRowProps extends Pick<RowProps, "trailing" | "onPress" | "children"> {
  stay: KidStay;
  detail: string;
}

/** A kid in a leader's care, with every care note in full. */
export function KidRow({ stay, detail, children, ...row }: KidRowProps): ReactElement {
  return (
    <Row
      {...row}
      title={stay.name}
      leading={<PersonAvatar person={stay.kid} />}
      detail={
        <>
          <Text variant="small">{detail}</Text>
          <StayFlags stay={stay} />
        </>
      }
    >
      {children}
      <CareNotes person={stay.kid} />
    </Row>
  );
}
