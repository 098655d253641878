import { useMinistry, useTextDraftActions, type TextDraft } from "@lambkin/api";
import { formatPhone, joinWithAnd, type TextRecipient } from "@lambkin/domain";
import { Button, List, Row, Segmented, Sheet, Text, toggled } from "@lambkin/ui";
import { compact, difference } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAddressee } from "../use-addressee";
import { useLastTexted } from "../use-texted-by";

const parentChoices = [
  { value: false, label: "Both parents" },
  { value: true, label: "One per family" },
];

export interface RecipientsSheetProps {
  draft: TextDraft;
  candidates: readonly TextRecipient[];
  onChooseOthers: () => void;
  onClose: () => void;
}

export function RecipientsSheet({
  draft,
  candidates,
  onChooseOthers,
  onClose,
}: RecipientsSheetProps): ReactElement {
  const { id, excludedPhones = [], onePerFamily = false } = draft;
  const { updateDraft } = useTextDraftActions();
  const { country } = useMinistry();
  const addressee = useAddressee();
  const lastTexted = useLastTexted();
  const phones = candidates.map((it) => it.phone);
  const ticked = difference(phones, excludedPhones).length;
  const all = ticked === phones.length;

  function row({ phone, parents, kids }: TextRecipient): ReactElement {
    const parentIds = parents.map((parent) => parent.id);
    const about = joinWithAnd(kids.map((kid) => kid.first)) || formatPhone(phone, country);
    return (
      <Row
        {...addressee(parentIds)}
        detail={compact([about, lastTexted(parentIds)]).join("\n")}
        checked={!excludedPhones.includes(phone)}
        onPress={() => updateDraft({ id, excludedPhones: toggled(excludedPhones, phone) })}
      />
    );
  }

  return (
    <Sheet
      fill
      title="Who gets it"
      onClose={onClose}
      pinned={
        <View>
          <Segmented
            options={parentChoices}
            value={onePerFamily}
            onChange={(one) => updateDraft({ id, onePerFamily: one })}
          />
          <View className="-mb-3 -mr-3 flex-row items-center pt-1">
            <Text variant="caps" className="flex-1">{`${ticked} of ${phones.length} ticked`}</Text>
            <Button
              variant="text"
              size="small"
              label={all ? "Untick all" : "Tick all"}
              onPress={() => updateDraft({ id, excludedPhones: all ? phones : [] })}
            />
          </View>
        </View>
      }
      footer={
        <View className="flex-row gap-2">
          <Button variant="quiet" label="Choose others" onPress={onChooseOthers} />
          <Button label="Done" className="flex-1" onPress={onClose} />
        </View>
      }
    >
      <List joined items={candidates} keyOf={(it) => it.phone} renderItem={row} />
    </Sheet>
  );
}
