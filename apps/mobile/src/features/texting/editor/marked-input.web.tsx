import { Text, tones } from "@lambkin/ui";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { toneOf, type MarkedInputProps } from "./marked-input-props";

/**
 * A browser's text box can't colour part of its text, so a see-through one lies over a coloured copy.
 * The two must wrap alike: a field looks bold by its outline, which takes no more width.
 */
export function MarkedInput({ parts, placeholder, ...input }: MarkedInputProps): ReactElement {
  const value = parts.map((part) => part.text).join("");
  return (
    <View>
      <Text aria-hidden color={value ? "ink" : "soft"} className="min-h-24 px-4 pt-3.5 wide:min-h-44">
        {parts.map((part, index) => {
          const { ink, wash } = tones[toneOf(part)];
          return part.kind === "words" ? (
            part.text
          ) : (
            <Text
              key={index}
              color={ink}
              className={`-mx-px rounded-md px-px [-webkit-text-stroke:0.6px] bg-${wash}`}
            >
              {part.text}
            </Text>
          );
        })}
        {/* The space keeps room for an empty last line. */}
        {value ? " " : placeholder}
      </Text>
      <TextInput
        {...input}
        multiline
        value={value}
        className="absolute inset-0 overflow-hidden px-4 pt-3.5 font-plain text-body text-ink outline-none [-webkit-text-fill-color:transparent]"
      />
    </View>
  );
}
