import { findBySurname } from "@lambkin/domain";
import { Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { KioskButton } from "../parts/kiosk-button";
import { KioskField } from "../parts/kiosk-field";
import { StepPage } from "../parts/step-page";
import { useKioskScale } from "../parts/use-kiosk-scale";
import { goTo, idleSeconds, useStartOverAfter } from "../visit";
import { FamilyCards, noKidOffered, type SearchStepProps } from "./families-step";

const mostShown = 20;

export function SurnameStep({ families, offered }: SearchStepProps): ReactElement {
  const { text } = useKioskScale();
  const [typed, setTyped] = useState("");
  useStartOverAfter(idleSeconds.searching, typed);
  const found = findBySurname(families, typed);
  const matches = offered(found ?? []);

  function advice(): string | undefined {
    if (!found) return "Type at least two letters.";
    if (found.length === 0) return "We can't find that name. Check the spelling, or tell us that you're new.";
    if (matches.length === 0) return noKidOffered;
    return matches.length > mostShown
      ? "Not here? Keep typing, or start over with your phone number."
      : undefined;
  }

  return (
    <StepPage
      title="What's your last name?"
      action={
        found?.length === 0 && <KioskButton label="We're new" onPress={() => goTo({ name: "guest" })} />
      }
    >
      <KioskField
        autoFocus
        label="Last name"
        kind="name"

        value={typed}
        onChange={setTyped}
      />
      <FamilyCards families={matches.slice(0, mostShown)} />
      <Text aria-live="polite" variant={text.body} color="soft">
        {advice()}
      </Text>
    </StepPage>
  );
}
