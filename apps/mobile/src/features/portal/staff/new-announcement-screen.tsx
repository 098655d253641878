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

export function NewAnnouncementScreen({ route, navigation }: ScreenProps<"NewAnnouncement">): ReactElement {
  const sendAnnouncement = useSendAnnouncementMutation();
  const [draft, keepDraft] = useRemembered<Draft<"sendAnnouncement">>("announcement-draft");
  const form = useRouteForm("sendAnnouncement", {
    id: newId(),
    title: "",
    body: "",
    ...draft,
    ...route.params,
  });
  const { groupId, title, body } = form.values;

  // Each wording has an id of its own: sending it again after a lost answer is harmless, and an edit is never dropped.
  useEffect(() => {
    void keepDraft(title || body ? { id: newId(), groupId, title, body } : undefined);
  }, [keepDraft, groupId, title, body]);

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
