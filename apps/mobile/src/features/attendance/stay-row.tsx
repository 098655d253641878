import { Avatar, Row, type RowProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CareBadges } from "../../components/care-badges";
import { PersonAvatar } from "../../components/person-avatar";
import type { Stay } from "./roster";

export interface StayRowProps extends Omit<RowProps, "title" | "leading" | "detail"> {
  stay: Stay;
  detail: ReactElement | false;
  /** Rendered before the care badges, on the same line where they fit. */
  badges?: ReactElement;
}

/** A kid or a staff member, in a list that holds both. */
export function StayRow({ stay: { name, kid }, detail, badges, ...row }: StayRowProps): ReactElement {
  return (
    <Row
      {...row}
      title={name}
      leading={kid ? <PersonAvatar person={kid} /> : <Avatar name={name} tone="plain" />}
      detail={
        <>
          {detail}
          <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
            {badges}
            {kid && <CareBadges people={[kid]} />}
          </View>
        </>
      }
    />
  );
}
