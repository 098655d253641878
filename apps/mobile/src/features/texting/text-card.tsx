import { useDevice, useMinistry } from "@lambkin/api";
import { counted, formatPhone, lengthInTexts, type RunStep } from "@lambkin/domain";
import { Button, Card, Row, Text, toast } from "@lambkin/ui";
import { uniq } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { TextBubble } from "./text-bubble";
import { useAddressee } from "./use-addressee";
import { useLastTexted } from "./use-texted-by";

export function CopyButton({ what, text }: { what: string; text: string }): ReactElement {
  const { texting } = useDevice();
  return (
    <Button
      variant="quiet"
      size="small"
      icon="copy-outline"
      label={`Copy ${what}`}
      onPress={() => texting.copy(text).then(() => toast(`Copied the ${what}`))}
    />
  );
}

export interface TextCardProps {
  step: RunStep;
  /** Small buttons, under the text. */
  children?: ReactNode;
}

/** The exact text that a parent will get. */
export function TextCard({ step: { to, body }, children }: TextCardProps): ReactElement {
  const { country } = useMinistry();
  const parentIds = to.map((it) => it.parentId);
  const addressee = useAddressee()(parentIds);
  const lastTexted = useLastTexted()(parentIds);
  const [phone = "", ...others] = uniq(to.map((it) => it.phone));
  const isGroup = others.length > 0;
  return (
    <Card className="gap-2">
      <View className="-my-2.5">
        <Row
          {...addressee}
          detail={isGroup ? `Group text to ${others.length + 1} numbers` : formatPhone(phone, country)}
        />
      </View>
      {body === "" ? <TextBubble faded body="Your text will show here." /> : <TextBubble body={body} />}
      <Text variant="small" className="text-right">
        {[!isGroup && lastTexted, body && counted(lengthInTexts(body), "text")].filter(Boolean).join(" · ")}
      </Text>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </Card>
  );
}
