import { derived } from "@lambkin/api";
import { buildSurnameIndex, findBySurname } from "@lambkin/domain";
import { Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { KioskButton } from "../parts/kiosk-button";
import { KioskField } from "../parts/kiosk-field";
import { StepPage } from "../parts/step-page";
import { useKioskScale } from "../parts/use-kiosk-scale";
import { goTo, idleSeconds, useStartOverAfter } from "../visit";
import { FamilyCards, noKidOffered, type SearchStepProps } from "./families-step";

const pageSize = 10;
const getSurnameIndex = derived(buildSurnameIndex);

export function SurnameStep({ families, offered }: SearchStepProps): ReactElement {
  const { text } = useKioskScale();
  const [search, setSearch] = useState({ query: "", limit: pageSize });
  useStartOverAfter(idleSeconds.searching, search);
  const found = findBySurname(getSurnameIndex(families), search.query);
  const matches = offered(found ?? []);

  function getHint(): string | undefined {
    if (!found) return "Type at least two letters.";
    if (found.length === 0) return "We can't find that name. Check the spelling, or tell us that you're new.";
    return matches.length === 0 ? noKidOffered : undefined;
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
        value={search.query}
        onChange={(query) => setSearch({ query, limit: pageSize })}
      />
      <FamilyCards families={matches.slice(0, search.limit)} />
      {matches.length > search.limit && (
        <KioskButton
          variant="quiet"
          label="Show more families"
          onPress={() => setSearch({ ...search, limit: search.limit + pageSize })}
        />
      )}
      <Text aria-live="polite" variant={text.body} color="soft">
        {getHint()}
      </Text>
    </StepPage>
  );
}
