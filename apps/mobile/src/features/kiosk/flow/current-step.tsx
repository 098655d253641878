import type { KioskFeed } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { isOffered, narrowedTo, type RosterFamily } from "@lambkin/domain";
import { useState, type ReactElement } from "react";
import { useVisit } from "../visit";
import { DoneStep } from "./done-step";
import { FamiliesStep } from "./families-step";
import { GuestStep } from "./guest-step";
import { KidsStep } from "./kids-step";
import { ClosedNotice } from "./notices";
import { PhoneStep } from "./phone-step";
import { ServiceStep } from "./service-step";
import { SurnameStep } from "./surname-step";

export interface CurrentStepProps {
  feed: KioskFeed;
  open: KioskEvent[];
  next: KioskEvent | undefined;
}

export function CurrentStep({ feed, open, next }: CurrentStepProps): ReactElement {
  const step = useVisit((visit) => visit.step);
  const [eventId, setEventId] = useState<string>();
  const search = {
    families: feed.families,
    offered: (found: RosterFamily[]) =>
      narrowedTo(found, (kid) => open.some((event) => isOffered(kid, event))),
  };

  if (step.name === "done") return <DoneStep receipt={step.receipt} />;
  if (open.length === 0) return <ClosedNotice next={next} />;

  switch (step.name) {
    case "phone":
      return <PhoneStep {...search} />;
    case "surname":
      return <SurnameStep {...search} />;
    case "families":
      return <FamiliesStep families={step.families} />;
    case "guest":
      return <GuestStep draft={step.draft} />;
    case "kids": {
      const { family, guest } = step;
      const event = open.length === 1 ? open[0] : open.find(({ id }) => id === eventId);
      if (!event) return <ServiceStep events={open} onChoose={setEventId} />;
      // Guests have no tags yet, so a filter lets them through. Others are read anew, in case an allergy has changed.
      const kids = guest
        ? family.kids
        : (feed.families.find(({ id }) => id === family.id)?.kids ?? []).filter(
            (kid) => family.kids.some(({ id }) => id === kid.id) && isOffered(kid, event),
          );
      return <KidsStep {...{ feed, event, kids, guest }} />;
    }
  }
}
