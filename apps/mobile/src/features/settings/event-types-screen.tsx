import {
  useAddEventTypeMutation,
  useDeleteSetupMutation,
  useSetup,
  useUpdateEventTypeMutation,
} from "@lambkin/api";
import type { EventType } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { streakCountings } from "@lambkin/domain";
import { ChoiceField, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../components/forms";
import { RemoveButton } from "./remove-button";
import { SetupList, type EditorProps } from "./setup-list";

function EventTypeSheet({ item, onClose }: EditorProps<EventType>): ReactElement {
  const add = useAddEventTypeMutation();
  const update = useUpdateEventTypeMutation();
  const remove = useDeleteSetupMutation("deleteEventType");
  const form = useRouteForm("addEventType", item ?? { id: newId(), name: "", streaksBy: "day" });
  return (
    <FormSheet
      title={item ? "Edit event type" : "New event type"}
      form={form}
      onSave={(checked) => (item ? update({ ...form.changesIn(checked), id: item.id }) : add(checked))}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" placeholder="Sunday" {...form.field("name")} />
      <ChoiceField
        label="Count streaks"
        hint="By day, coming to any one of a day's services keeps a streak going. By service, a kid must come to each."
        options={streakCountings.map((value) => ({ value, label: `By ${value}` }))}
        {...form.field("streaksBy")}
      />
      {item && (
        <RemoveButton
          noun="event type"
          item={item}
          remove={remove}
          archive={update}
          consequence="Archived, it keeps its events and isn't offered for new ones."
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}

export function EventTypesScreen(): ReactElement {
  const update = useUpdateEventTypeMutation();
  return (
    <SetupList
      title="Event types"
      addLabel="Add an event type"
      empty={{
        title: "Add your first event type",
        message: "Such as Sunday or Wednesday Club. Each has its own streaks and trends.",
      }}
      look={{ icon: "calendar-outline", tone: "clay" }}
      items={useSetup().all.eventTypes}
      detailOf={(type) => `Streaks by ${type.streaksBy}`}
      Editor={EventTypeSheet}
      onRestore={({ id }) => update({ id, archived: false })}
    />
  );
}
