import { partOf, useAddGroupMutation, useGroupQuery, useSetup, useUpdateGroupMutation } from "@lambkin/api";
import type { Draft, Input } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { ChoiceField, Loaded, TextField, useIsWide } from "@lambkin/ui";
import { pick } from "es-toolkit";
import type { ReactElement } from "react";
import { FormPage, useRouteForm } from "../../../components/forms";
import type { ScreenProps } from "../../../navigation/screens";
import { audienceOptions } from "../group-words";
import { startersFor } from "../starters";
import { GroupPreview } from "./group-preview";
import { RulesField } from "./rules-field";
import { sentenceStarts } from "./sentences";

interface EditorProps {
  title: string;
  start: Draft<"addGroup">;
  onSave: (group: Input<"addGroup">, changes: Partial<Input<"addGroup">>) => unknown;
  onSaved?: (groupId: string) => void;
}

function Editor({ title, start, onSave, onSaved }: EditorProps): ReactElement {
  const form = useRouteForm("addGroup", start);
  const { id, audience, rules = [] } = form.values;
  return (
    <FormPage
      title={title}
      form={form}
      saveLabel="Save group"
      onSave={(checked) => onSave(checked, form.changesIn(checked))}
      onSaved={onSaved && (() => onSaved(id))}
    >
      <TextField label="Name" placeholder="Grade 3 parents" {...form.field("name")} />
      <ChoiceField label="Members" options={audienceOptions} {...form.field("audience")} />
      <RulesField label={`${sentenceStarts[audience]}…`} {...form.field("rules")} />
      <GroupPreview audience={audience} rules={rules} />
    </FormPage>
  );
}

export function NewGroupScreen({ route, navigation }: ScreenProps<"NewGroup">): ReactElement {
  const addGroup = useAddGroupMutation();
  const wide = useIsWide();
  const starter = startersFor(useSetup().eventTypes).find((it) => it.name === route.params?.starter);
  const { name = "", rules = [] } = starter ?? {};
  return (
    <Editor
      title="New smart group"
      start={{ id: newId(), name, kind: "smart", audience: "kids", rules }}
      onSave={addGroup}
      onSaved={(groupId) =>
        wide ? navigation.popTo("Groups", { groupId }) : navigation.replace("Group", { groupId })
      }
    />
  );
}

export function EditGroupScreen({ route }: ScreenProps<"EditGroup">): ReactElement {
  const updateGroup = useUpdateGroupMutation();
  const query = partOf(
    useGroupQuery(route.params.groupId),
    (group) => (group.kind === "smart" ? group : undefined),
    "This group's members are chosen by hand, so it has no rules.",
  );
  return (
    <Loaded as="page" query={query}>
      {(group) => (
        <Editor
          title="Edit smart group"
          start={pick(group, ["id", "name", "kind", "audience", "rules"])}
          onSave={({ id }, changes) => updateGroup({ ...changes, id })}
        />
      )}
    </Loaded>
  );
}
