import type { EventType } from "@lambkin/contract";
import { counted, type StreakKind } from "@lambkin/domain";
import { Button, Chip } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useTextParents, type TextRequest } from "../../../components/use-text-parents";
import type { ListedKid } from "./listing";
import { kindLooks } from "./streak-tiles";

const cheer = {
  body: "Hi {parent_first}! That's {streak} in a row for {kid_first} at {ministry}. Thank you for coming!",
};

const openings: Record<StreakKind, Pick<TextRequest, "template" | "body">> = {
  perfect: cheer,
  streak: cheer,
  drifting: { template: "missed_you" },
};

export interface TextListedKidsProps {
  as: "chip" | "button";
  listed: readonly ListedKid[];
  kind: StreakKind | undefined;
  eventType: EventType;
}

/** Starts a text to the parents of the kids now listed, already worded for the tile that is on. */
export function TextListedKids({ as, listed, kind, eventType }: TextListedKidsProps): ReactNode {
  const textParents = useTextParents();
  if (!textParents || listed.length === 0) return null;

  const start = (): void =>
    textParents({
      ...(kind && openings[kind]),
      label: `${eventType.name} · ${kind ? kindLooks[kind].label : "Streaks"}`,
      kidIds: listed.map(({ kid }) => kid.id),
      fields: {
        streak: Object.fromEntries(listed.map(({ kid, streak }) => [kid.id, String(streak.overall)])),
      },
    });

  if (as === "chip") return <Chip icon="chatbubble-outline" label="Text parents" onPress={start} />;
  return (
    <Button
      icon="chatbubble"
      label={`Text the parents of ${counted(listed.length, "kid")}`}
      className="wide:self-center"
      onPress={start}
    />
  );
}
