import { Row, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OutcomeBadge } from "../outcome-badge";
import { TextBubble } from "../text-bubble";
import { useAddressee } from "../use-addressee";
import { useTextedBy } from "../use-texted-by";
import type { LoggedTogether } from "./logged-together";

export function LoggedTextRow({ opening }: { opening: LoggedTogether }): ReactElement {
  const [text] = opening;
  const addressee = useAddressee()(opening.map((it) => it.parentId));
  const textedBy = useTextedBy();
  return (
    <Row
      {...addressee}
      detail={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <OutcomeBadge outcome={text.outcome} />
          <Text variant="small">{textedBy(text)}</Text>
        </View>
      }
    >
      <TextBubble body={text.body} faded={text.outcome === "cancelled"} />
    </Row>
  );
}
