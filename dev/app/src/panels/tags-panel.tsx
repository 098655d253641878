import { tagPicture } from "@lambkin/device";
import { EmptyState, Section, SwitchField } from "@lambkin/ui";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { usePrinterState } from "../recording-printer";

export function TagsPanel(): ReactElement {
  const { jobs, jammed } = usePrinterState();
  const printed = jobs.map(({ tags, size }, job) => (
    <Section key={job} title={`Job ${job + 1}`}>
      {tags.map((tag, page) => (
        <View key={page} className="max-w-sm overflow-hidden rounded-field border border-line">
          <Image {...tagPicture(tag, size)} />
        </View>
      ))}
    </Section>
  ));
  return (
    <>
      <SwitchField
        label="Jam the printer"
        hint="See what a family gets when printing fails."
        value={jammed}
        onChange={(jam) => usePrinterState.setState({ jammed: jam })}
      />
      {printed.slice(-10).reverse()}
      {jobs.length === 0 && (
        <EmptyState icon="print-outline" title="No tags yet" message="What this device prints lands here." />
      )}
    </>
  );
}
