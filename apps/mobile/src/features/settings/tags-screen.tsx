import {
  useAddTagMutation,
  useDeleteSetupMutation,
  useDirectoryQuery,
  useRenameTagMutation,
  useSetup,
} from "@lambkin/api";
import type { Tag } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { counted } from "@lambkin/domain";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../components/forms";
import { RemoveButton } from "./remove-button";
import { SetupList, type EditorProps } from "./setup-list";

function TagSheet({ item, onClose }: EditorProps<Tag>): ReactElement {
  const add = useAddTagMutation();
  const rename = useRenameTagMutation();
  const remove = useDeleteSetupMutation("deleteTag");
  const form = useRouteForm("addTag", item ?? { id: newId(), name: "" });
  return (
    <FormSheet
      title={item ? "Edit tag" : "New tag"}
      form={form}
      onSave={item ? rename : add}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" placeholder="Choir" {...form.field("name")} />
      {item && (
        <RemoveButton
          noun="tag"
          item={item}
          remove={remove}
          consequence="A room or kiosk limited only by this tag will take any kid, and a group rule about it will match nobody."
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}

export function TagsScreen(): ReactElement {
  const kids = useDirectoryQuery().data?.kids;
  return (
    <SetupList
      title="Tags"
      addLabel="Add a tag"
      empty={{
        title: "Add your first tag",
        message: "Tag kids to group them, send them to a room, or run a kiosk just for them.",
      }}
      look={{ icon: "pricetag-outline", tone: "honey" }}
      items={useSetup().tags}
      detailOf={({ id }) =>
        kids ? counted(kids.filter((kid) => kid.tagIds.includes(id)).length, "kid") : ""
      }
      Editor={TagSheet}
    />
  );
}
