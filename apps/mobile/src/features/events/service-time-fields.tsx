import { mostServicesInPlan, type Draft, type Input } from "@lambkin/contract";
import { Button, DateTimeField, IconButton } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Form } from "../../components/forms";

export type PlanForm = Form<Draft<"planEvents">, Input<"planEvents">>;

export function ServiceTimeFields({ form }: { form: PlanForm }): ReactElement {
  const { value: times, onChange } = form.field("times");
  return (
    <View className="gap-2">
      {times.map((_time, service) => (
        <View key={service} className="flex-row items-start gap-2">
          <DateTimeField
            mode="time"
            label={service === 0 ? "Service time" : `Service time ${service + 1}`}
            className="flex-1"
            {...form.field(`times.${service}`)}
          />
          {times.length > 1 && (
            <IconButton
              icon="remove"
              label={`Remove service ${service + 1}`}
              className="mt-[30px]"
              onPress={() => onChange(times.filter((_other, position) => position !== service))}
            />
          )}
        </View>
      ))}
      {times.length < mostServicesInPlan && (
        <Button
          variant="text"
          size="small"
          icon="add"
          label="Add another service"
          className="-my-1 -ml-3 self-start"
          onPress={() => onChange([...times, ""])}
        />
      )}
    </View>
  );
}
