import { useTextTemplates } from "@lambkin/api";
import { partsOf, type StarterTemplateId, type TextTemplate } from "@lambkin/domain";
import { Avatar, Row, Rows, Text, type AvatarProps } from "@lambkin/ui";
import type { ReactElement } from "react";

const pictures: Partial<Record<string, AvatarProps>> = {
  missed_you: { icon: "heart-outline", tone: "clay" },
  welcome: { icon: "sunny-outline", tone: "meadow" },
  birthday: { icon: "gift-outline", tone: "honey" },
  please_come: { icon: "walk-outline", tone: "care" },
} satisfies Record<StarterTemplateId, AvatarProps>;

export function TemplateRows({ onPick }: { onPick: (template: TextTemplate) => unknown }): ReactElement {
  return (
    <Rows>
      {useTextTemplates().map((template) => (
        <Row
          key={template.id}
          title={template.name}
          leading={<Avatar icon="document-text-outline" tone="plain" {...pictures[template.id]} />}
          detail={
            <Text variant="small" numberOfLines={3}>
              {partsOf(template.body).map(({ kind, text }, index) =>
                kind === "words" ? (
                  text
                ) : (
                  <Text key={index} variant="smallStrong" color="clay-deep">
                    {text}
                  </Text>
                ),
              )}
            </Text>
          }
          onPress={() => onPick(template)}
        />
      ))}
    </Rows>
  );
}
