import { useSetup } from "@lambkin/api";
import { joinWithAnd, tagFactsOf } from "@lambkin/domain";
import { Button, Card, Text } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { announcePrint, usePrintTags } from "../../../components/use-print-tags";
import type { Roster } from "../roster";
import type { RollTick } from "./use-roll";

/** The code for the parent of the kids just ticked, and their tags. */
export function ClaimSlip({ roster, tick }: { roster: Roster; tick: RollTick }): ReactNode {
  const { nameOf } = useSetup();
  const printTags = usePrintTags();
  const { checkInId, claimCode } = tick;
  const stays = roster.kids.filter((stay) => stay.checkInId === checkInId);
  if (stays.length === 0 || roster.stage === "past") return null;

  const names = joinWithAnd(stays.map(({ kid }) => kid.first));
  const kids = stays.map(({ kid, roomId }) => ({ ...tagFactsOf(kid), room: nameOf(roomId) }));
  return (
    <Card
      role="group"
      aria-label="Claim code"
      tone={claimCode ? "meadow" : "honey"}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="smallStrong" color={claimCode ? "meadow" : "honey"}>
          {claimCode
            ? `Claim code for ${names}`
            : `No code for ${names} while offline. Name the adult at pickup.`}
        </Text>
        {claimCode !== null && <Text variant="bigFigure">{claimCode}</Text>}
      </View>
      <Button
        size="small"
        icon="print-outline"
        label="Print tags"
        onPress={() =>
          printTags({ checkInId, claimCode, kids, startsAt: roster.event.startsAt }).then(announcePrint)
        }
      />
    </Card>
  );
}
