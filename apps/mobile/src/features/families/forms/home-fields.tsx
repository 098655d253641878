import type { Draft } from "@lambkin/contract";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Form } from "../../../components/forms";

type HomeField = "address" | "emergencyName" | "emergencyPhone";

export interface HomeFieldsProps {
  field: (name: HomeField) => ReturnType<Form<Pick<Draft<"addFamily">, HomeField>, unknown>["field"]>;
}

export function HomeFields({ field }: HomeFieldsProps): ReactElement {
  return (
    <>
      <TextField label="Address" kind="name" {...field("address")} />
      <View className="gap-3 wide:flex-row">
        <TextField
          label="Emergency contact"
          kind="name"
          hint="Who to call if no parent answers."
          className="wide:flex-1"
          {...field("emergencyName")}
        />
        <TextField
          label="Emergency phone"
          kind="phone"
          className="wide:flex-1"
          {...field("emergencyPhone")}
        />
      </View>
    </>
  );
}
