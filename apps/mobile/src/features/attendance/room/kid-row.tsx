import { Row, type RowProps } from "@lambkin/ui";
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
export function KidRow({ stay, children, ...row }: KidRowProps): ReactElement {
  return (
    <Row {...row} title={stay.name} leading={<PersonAvatar person={stay.kid} />}>
      {/* Indented to the title, but as wide as the row, so that badges don't stack beside the button. */}
      <StayFlags stay={stay} className="-mt-2 pl-14" />
      {children}
      <CareNotes person={stay.kid} />
    </Row>
  );
}
