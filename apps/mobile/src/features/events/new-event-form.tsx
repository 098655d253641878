import { useMinistry, usePlanEventsMutation, useSetup } from "@lambkin/api";
import { eventPlan, localDate, mostServicesInPlan, type Draft, type MinistryEvent } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { wallTimesOf, weekdayOf, type LocalDate } from "@lambkin/domain";
import { DateTimeField } from "@lambkin/ui";
import { sortBy, uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { EventTypeField, LengthField, RoomsField } from "../../components/event-forms/event-fields";
import { FormPage, useRouteForm } from "../../components/forms";
import { useOpenTab } from "../../navigation/screens";
import { PlanWarnings } from "./plan-warnings";
import { RepeatFields } from "./repeat-fields";
import { ServiceTimeFields } from "./service-time-fields";

type Usual = Pick<Draft<"planEvents">, "eventTypeId" | "times" | "minutes" | "roomIds">;

/** The services, length and rooms of a type's last day, or for its first, a morning in every room. */
function useUsualPlan(latest: readonly MinistryEvent[]): (eventTypeId: string) => Usual {
  const { timezone } = useMinistry();
  const roomIds = useSetup().rooms.map(({ id }) => id);
  return (eventTypeId) => {
    const ofType = sortBy(latest, ["startsAt"]).filter((event) => event.eventTypeId === eventTypeId);
    const last = ofType.at(-1);
    if (!last) return { eventTypeId, times: ["09:00"], minutes: 90, roomIds };
    const times = ofType
      .filter(({ date }) => date === last.date)
      .map((event) => wallTimesOf(event, timezone).time);
    return {
      eventTypeId,
      times: uniq(times).slice(0, mostServicesInPlan),
      minutes: wallTimesOf(last, timezone).minutes,
      roomIds: roomIds.filter((id) => last.roomIds.includes(id)),
    };
  };
}

export function NewEventForm({
  date,
  latest,
}: {
  date: LocalDate;
  latest: readonly MinistryEvent[];
}): ReactElement {
  const { eventTypes } = useSetup();
  const openTab = useOpenTab();
  const planEvents = usePlanEventsMutation();
  const usualPlan = useUsualPlan(latest);
  const onThisWeekday = latest.filter((event) => weekdayOf(event.date) === weekdayOf(date));
  const likelyType =
    eventTypes.find(({ id }) => onThisWeekday.some((event) => event.eventTypeId === id)) ?? eventTypes[0];
  const form = useRouteForm("planEvents", { id: newId(), date, ...usualPlan(likelyType?.id ?? "") });
  const { eventTypeId, times } = form.values;
  const { data: plan } = eventPlan.safeParse(form.values);
  const day = localDate.catch(date).parse(form.values.date);

  function chooseType(id: string): void {
    const usual = usualPlan(id);
    for (const field of ["eventTypeId", "times", "minutes", "roomIds"] as const) {
      const untouched = String(form.values[field]) === String(usualPlan(eventTypeId)[field]);
      if (untouched) form.field(field).onChange(usual[field]);
    }
  }

  return (
    <FormPage
      title="New event"
      form={form}
      saveLabel="Create event"
      onSave={planEvents}
      onSaved={() => openTab("Events", { date: day })}
    >
      <EventTypeField {...form.field("eventTypeId")} onChange={chooseType} />
      <DateTimeField mode="date" label="Date" {...form.field("date")} />
      <RepeatFields form={form} from={day} />
      {plan && !form.busy && <PlanWarnings plan={plan} />}
      <ServiceTimeFields form={form} />
      <LengthField
        start={{ date: day, time: times.length === 1 ? times[0] : undefined }}
        {...form.field("minutes")}
      />
      <RoomsField {...form.field("roomIds")} />
    </FormPage>
  );
}
