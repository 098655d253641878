import { useMinistry } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { formatTime } from "@lambkin/domain";
import { Grid } from "@lambkin/ui";
import type { ReactElement } from "react";
import { ChoiceCard } from "../parts/choice-card";
import { StepPage } from "../parts/step-page";
import { idleSeconds, useStartOverAfter } from "../visit";

export interface ServiceStepProps {
  events: KioskEvent[];
  onChoose: (eventId: string) => void;
}

export function ServiceStep({ events, onChoose }: ServiceStepProps): ReactElement {
  const { timezone } = useMinistry();
  useStartOverAfter(idleSeconds.choosing);
  return (
    <StepPage title="Which service?">
      <Grid cellWidth={420}>
        {events.map(({ id, typeName, startsAt }) => (
          <ChoiceCard
            key={id}
            icon="time-outline"
            title={formatTime(startsAt, timezone)}
            titleVariant="bigFigure"
            detail={typeName}
            onPress={() => onChoose(id)}
          />
        ))}
      </Grid>
    </StepPage>
  );
}
