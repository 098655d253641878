import {
  useDirectoryQuery,
  useMay,
  useTextDraftActions,
  useTextDrafts,
  type Directory,
  type TextDraft,
} from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fieldsFor, longestInTexts } from "@lambkin/domain";
import { EmptyState, Loaded, Page, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { ScreenProps } from "../../../navigation/screens";
import { BodyEditor } from "../editor/body-editor";
import { SkippedParents } from "../skipped-parents";
import { TemplatePicker } from "../templates/template-picker";
import { AddPhoneSheet } from "./add-phone-sheet";
import { AudienceCard } from "./audience-card";
import { PreviewPager } from "./preview-pager";
import { SendFooter } from "./send-footer";
import { useComposition, type Composition } from "./use-composition";

function lengthNote({ isValid, texts }: Composition): string {
  if (!isValid || texts.length === 0) return "";
  const longest = longestInTexts(texts.map((text) => text.body));
  if (longest === 1) return "Fits in 1 text";
  return texts.length === 1 ? `Takes ${longest} texts` : `Takes up to ${longest} texts each`;
}

function Compose({ draft, directory }: { draft: TextDraft; directory: Directory }): ReactElement {
  const wide = useIsWide();
  const { updateDraft } = useTextDraftActions();
  const composition = useComposition(draft, directory);
  const mayAddPhone = useMay("updatePerson");
  const [phoneless, setPhoneless] = useState<Person>();
  // A new key for each template, so that the editor forgets where the cursor was in the old words.
  const [editorKey, setEditorKey] = useState(0);
  const write = (body: string): void => updateDraft({ id: draft.id, body });

  return (
    <Page
      form={!wide}
      title="New text"
      actions={
        <TemplatePicker
          body={composition.body}
          onPick={(body) => {
            write(body);
            setEditorKey(editorKey + 1);
          }}
        />
      }
      footer={<SendFooter draft={draft} composition={composition} />}
    >
      <View className="gap-3 wide:flex-row wide:gap-8">
        <View className="gap-3 wide:flex-1">
          <AudienceCard draft={draft} composition={composition} />
          <BodyEditor
            key={editorKey}
            value={composition.body}
            fields={fieldsFor(draft.audience)}
            note={lengthNote(composition)}
            error={composition.error}
            onChange={write}
          />
        </View>
        <View className="gap-3 wide:flex-1">
          <PreviewPager composition={composition} />
          <SkippedParents skipped={composition.skipped} onAddPhone={mayAddPhone ? setPhoneless : undefined} />
        </View>
      </View>
      {phoneless && <AddPhoneSheet parent={phoneless} onClose={() => setPhoneless(undefined)} />}
    </Page>
  );
}

export function ComposeScreen({ route }: ScreenProps<"NewText">): ReactElement {
  const directory = useDirectoryQuery();
  const draft = useTextDrafts().find(({ id }) => id === route.params.draftId);
  if (!draft) {
    return (
      <Page form title="New text">
        <EmptyState
          icon="document-outline"
          title="This draft isn't here"
          message="It was sent or discarded, or it was written on another device."
        />
      </Page>
    );
  }
  return (
    <Loaded query={directory} as="page">
      {(loaded) => <Compose draft={draft} directory={loaded} />}
    </Loaded>
  );
}
