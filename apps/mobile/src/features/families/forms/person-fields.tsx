import { Callout, SwitchField, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { CareFieldsProps } from "./care-fields";
import { KidFields } from "./kid-fields";
import { useLookalikes } from "./use-lookalikes";

export function PersonFields({ form, conflictIn }: CareFieldsProps): ReactElement {
  const { values, field } = form;
  const warnings = useLookalikes()(values).map((text) => (
    <Callout key={text} tone="honey" icon="copy" lead="Already on record?" text={text} />
  ));
  return (
    <>
      <View className="flex-row gap-3">
        <TextField label="First name" kind="name" className="flex-1" {...field("first")} />
        <TextField label="Last name" kind="name" className="flex-1" {...field("last")} />
      </View>
      {values.kind === "kid" ? (
        <KidFields form={form} warnings={warnings} conflictIn={conflictIn} />
      ) : (
        <>
          <View className="gap-3 wide:flex-row">
            <TextField label="Phone" kind="phone" className="wide:flex-1" {...field("phone")} />
            <TextField label="Email" kind="email" className="wide:flex-1" {...field("email")} />
          </View>
          {warnings}
          <SwitchField label="Asked for no texts" {...field("noTexts")} />
        </>
      )}
    </>
  );
}
