import { markMatches } from "@lambkin/domain";
import { Text, type TextProps } from "@lambkin/ui";
import type { ReactElement } from "react";

export interface MarkedTextProps extends TextProps {
  text: string;
  terms: readonly string[];
}

/** Text with what a search matched picked out. */
export function MarkedText({ text, terms, ...props }: MarkedTextProps): ReactElement {
  return (
    <Text {...props}>
      {markMatches(text, terms).map((run, place) =>
        run.marked ? (
          <Text key={place} variant={props.variant} color="on-clay" className="rounded-sm bg-clay">
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
