import {
  allOf,
  useDirectoryQuery,
  useGroupsQuery,
  useRemembered,
  useSendAnnouncementMutation,
} from "@lambkin/api";
import type { Draft } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { announcementRecipientsIn, counted } from "@lambkin/domain";
import { confirm, IconButton, Loaded, optionsOf, Page, SelectField, TextField, toast } from "@lambkin/ui";
import { useEffect, useMemo, type ReactElement } from "react";
import { FormFooter, useRouteForm } from "../../../components/forms";
import type { ScreenProps } from "../../../navigation/screens";
import { Reach } from "./reach";

function getInitialValues(draft?: Draft<"sendAnnouncement">, groupId?: string): Draft<"sendAnnouncement"> {
  if (draft && (groupId === undefined || groupId === draft.groupId)) return draft;
  return { title: "", body: "", ...draft, id: newId(), groupId };
}

export function NewAnnouncementScreen({ route, navigation }: ScreenProps<"NewAnnouncement">): ReactElement {
  const sendAnnouncement = useSendAnnouncementMutation();
  const [draft, keepDraft] = useRemembered<Draft<"sendAnnouncement">>("announcement-draft");
  const form = useRouteForm("sendAnnouncement", getInitialValues(draft, route.params?.groupId));
  const { id: initialId, groupId, title, body } = form.values;

  // The server ignores a repeated id. An unchanged draft keeps its id across restarts, so a retry after a
  // lost response sends nothing twice. An edited draft gets a new id, so the edit is not ignored.
  useEffect(() => {
    const id = form.dirty ? newId() : initialId;
    void keepDraft(title || body ? { id, groupId, title, body } : undefined);
  }, [keepDraft, form.dirty, initialId, groupId, title, body]);

  const groups = useGroupsQuery();
  const directory = useDirectoryQuery();
  const group = groups.data?.find(({ id }) => id === groupId);
  const families = groupId && !group ? undefined : directory.data?.families;
  const parents = useMemo(
    () => announcementRecipientsIn(families ?? [], group).map(({ parent }) => parent),
    [families, group],
  );

  async function send(checked: Draft<"sendAnnouncement">): Promise<void> {
    const agreed = await confirm({
      title: `Send to ${groupId ? (group?.name ?? "this group") : "all parents"}?`,
      message: `It goes to ${counted(parents.length, "parent")}. Those on the portal are notified now.`,
      yes: "Send now",
    });
    if (!agreed) return;
    const id = draft?.id ?? checked.id;
    await sendAnnouncement({ ...checked, id });
    await keepDraft(undefined);
    toast("Announcement sent");
    navigation.replace("Announcement", { announcementId: id });
  }

  async function discard(): Promise<void> {
    if (!(await confirm({ title: "Discard this draft?", yes: "Discard", no: "Keep it", danger: true })))
      return;
    await keepDraft(undefined);
    navigation.goBack();
  }

  return (
    <Page
      form
      title="New announcement"
      actions={draft && <IconButton icon="trash-outline" label="Discard draft" onPress={discard} />}
      footer={<FormFooter form={form} label="Send announcement" onPress={() => form.submit(send)} />}
    >
      <SelectField
        label="To"
        options={[{ value: null, label: "All parents" }, ...optionsOf(groups.data ?? [])]}
        {...form.field("groupId")}
      />
      <TextField label="Title" {...form.field("title")} />
      <TextField
        label="Announcement"
        kind="letter"
        hint="Your draft is kept on this device until you send it."
        {...form.field("body")}
      />
      <Loaded query={allOf({ groups, directory })} as="section">
        {() => <Reach parents={parents} wording={{ title, body }} />}
      </Loaded>
    </Page>
  );
}
