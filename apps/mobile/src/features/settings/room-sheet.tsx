import { useAddRoomMutation, useDeleteSetupMutation, useSetup, useUpdateRoomMutation } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { ChoicesField, NumberField, optionsOf, SelectField, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FormSheet, useRouteForm } from "../../components/forms";
import { gradeOptions } from "../../components/grade-options";
import { RemoveButton } from "./remove-button";
import type { EditorProps } from "./setup-list";

export function RoomSheet({ item: room, onClose }: EditorProps<Room>): ReactElement {
  const { tags } = useSetup();
  const addRoom = useAddRoomMutation();
  const updateRoom = useUpdateRoomMutation();
  const deleteRoom = useDeleteSetupMutation("deleteRoom");
  const form = useRouteForm("addRoom", room ?? { id: newId(), name: "" });
  const grades = gradeOptions("Any");

  return (
    <FormSheet
      title={room ? "Edit room" : "New room"}
      form={form}
      onSave={(checked) =>
        room ? updateRoom({ ...form.changesIn(checked), id: room.id }) : addRoom(checked)
      }
      onClose={onClose}
    >
      <TextField label="Name" kind="name" {...form.field("name")} />
      <View className="flex-row gap-3">
        <SelectField label="Lowest grade" options={grades} className="flex-1" {...form.field("minGrade")} />
        <SelectField label="Highest grade" options={grades} className="flex-1" {...form.field("maxGrade")} />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          label="Youngest, in months"
          placeholder="Any"
          className="flex-1"
          {...form.field("minAgeMonths")}
        />
        <NumberField
          label="Oldest, in months"
          placeholder="Any"
          className="flex-1"
          {...form.field("maxAgeMonths")}
        />
      </View>
      <NumberField
        label="Capacity"
        placeholder="No limit"
        hint="The kiosk stops at this many kids."
        {...form.field("capacity")}
      />
      {tags.length > 0 && (
        <ChoicesField
          label="Tags"
          hint="A kid with one of these comes here, whatever their grade."
          options={optionsOf(tags)}
          {...form.field("tagIds")}
        />
      )}
      {room && (
        <RemoveButton
          noun="room"
          item={room}
          remove={deleteRoom}
          archive={updateRoom}
          consequence="Archived, it keeps its history and leaves coming events."
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
