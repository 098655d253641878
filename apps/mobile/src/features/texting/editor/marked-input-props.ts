import type { BodyPart } from "@lambkin/domain";
import type { Tone } from "@lambkin/ui";
import type { Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

export interface MarkedInputProps extends Omit<TextInputProps, "value" | "children"> {
  parts: readonly BodyPart[];
  ref: Ref<TextInput>;
}

export const toneOf = ({ kind }: BodyPart): Tone => (kind === "field" ? "clay" : "alarm");
