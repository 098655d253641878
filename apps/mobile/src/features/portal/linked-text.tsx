import { splitAtLinks } from "@lambkin/domain";
import { Text, useAction, type TextProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Linking } from "react-native";

/** What someone typed, as they typed it, with its web addresses ready to tap. */
export function LinkedText({ text, ...props }: TextProps & { text: string }): ReactElement {
  const open = useAction((url: string) => Linking.openURL(url));
  return (
    <Text selectable {...props}>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color={props.color ?? "clay"}
            className="underline"
            onPress={() => open.run(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
