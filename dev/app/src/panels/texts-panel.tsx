import { Badge, EmptyState, Row, Rows, Section, Segmented } from "@lambkin/ui";
import type { ReactElement } from "react";
import { pretendDevices, useComposer } from "../recording-composer";

export function TextsPanel(): ReactElement {
  const { actingAs, recorded } = useComposer();
  return (
    <>
      <Section title="Answer as">
        <Segmented
          options={pretendDevices.map((value) => ({ value, label: value }))}
          value={actingAs}
          onChange={(device) => useComposer.setState({ actingAs: device })}
        />
      </Section>
      {recorded.length === 0 ? (
        <EmptyState
          icon="chatbubble-outline"
          title="No texts recorded"
          message="An iPhone says whether a text was sent, Android never does, and a laptop can only copy."
        />
      ) : (
        <Rows>
          {recorded.slice(0, 50).map(({ phones, body, sent }, index) => (
            <Row
              key={index}
              title={phones.join(", ")}
              detail={body}
              trailing={<Badge label={sent ? "Sent" : "Cancelled"} tone={sent ? "meadow" : "honey"} />}
            />
          ))}
        </Rows>
      )}
    </>
  );
}
