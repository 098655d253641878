import { Text, tones, usePalette } from "@lambkin/ui";
import type { ReactElement } from "react";
import { TextInput } from "react-native";
import { toneOf, type MarkedInputProps } from "./marked-input-props";

/** A text box that grows as it is filled, with its fields highlighted. */
export function MarkedInput({ parts, ...input }: MarkedInputProps): ReactElement {
  return (
    <TextInput
      {...input}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={usePalette().soft}
      className="min-h-24 px-4 pt-3.5 font-plain text-body text-ink wide:min-h-44"
    >
      {parts.map((part, index) => {
        const { ink, wash } = tones[toneOf(part)];
        return part.kind === "words" ? (
          <Text key={index}>{part.text}</Text>
        ) : (
          <Text key={index} variant="strong" color={ink} className={`bg-${wash}`}>
            {part.text}
          </Text>
        );
      })}
    </TextInput>
  );
}
