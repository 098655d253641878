import { guestFamily, mostGuestKids } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { guestOnRoster, type Guest } from "@lambkin/domain";
import { cancelConfirm, FieldError, focusNextField, Grid } from "@lambkin/ui";
import { useEffect, type ReactElement } from "react";
import { confirmDiscard, useSchemaForm } from "../../../components/forms";
import { useClock } from "../../../components/use-clock";
import { KioskButton } from "../parts/kiosk-button";
import { KioskField } from "../parts/kiosk-field";
import { StepPage } from "../parts/step-page";
import { goTo, idleSeconds, startOver, useStartOverAfter } from "../visit";
import { GuestKidFields } from "./guest-kid-fields";

const blankKid = (): Guest["kids"][number] => ({
  ...{ id: newId(), first: "", last: "" },
  ...{ age: null, grade: null, hasAllergies: null, allergies: "" },
});

const nextFieldProps = {
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: focusNextField,
} as const;

function createBlankGuest(): Guest {
  return { id: newId(), adult: { id: newId(), first: "", last: "", phone: "" }, kids: [blankKid()] };
}

export function GuestStep({ draft }: { draft?: Guest }): ReactElement {
  const { today } = useClock();
  const form = useSchemaForm<Guest, Guest>(guestFamily, draft ?? createBlankGuest());
  const { kids } = form.values;
  const setKids = form.field("kids").onChange;
  useStartOverAfter(idleSeconds.typing, JSON.stringify(form.values));
  // The idle timeout must not leave the discard dialog open for the next family.
  useEffect(() => cancelConfirm, []);

  const next = (): Promise<boolean> =>
    form.submit((guest) => goTo({ name: "kids", guest, family: guestOnRoster(guest, today) }));

  async function discardForm(): Promise<void> {
    const hasInput = form.dirty || draft !== undefined;
    if (!hasInput || (await confirmDiscard())) startOver();
  }

  return (
    <StepPage
      title="So glad you're here!"
      action={<KioskButton label="Next" onPress={next} />}
      otherAction={<KioskButton variant="outline" label="Start over" onPress={() => void discardForm()} />}
    >
      <Grid cellWidth={230} mostColumns={3}>
        <KioskField label="Your first name" kind="name" {...nextFieldProps} {...form.field("adult.first")} />
        <KioskField label="Your last name" kind="name" {...nextFieldProps} {...form.field("adult.last")} />
        <KioskField
          label="Your mobile phone"
          kind="phone"
          {...nextFieldProps}
          {...form.field("adult.phone")}
        />
      </Grid>
      {kids.map(({ id }, index) => (
        <GuestKidFields
          key={id}
          form={form}
          index={index}
          onRemove={kids.length > 1 ? () => setKids(kids.filter((kid) => kid.id !== id)) : undefined}
        />
      ))}
      {kids.length < mostGuestKids && (
        <KioskButton
          variant="dashed"
          icon="add"
          label="Add another kid"
          onPress={() => setKids([...kids, blankKid()])}
        />
      )}
      <FieldError message={form.failure} />
    </StepPage>
  );
}
