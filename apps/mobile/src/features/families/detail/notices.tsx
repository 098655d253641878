import { useEditFamilyMutation, useMay } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { joinWithAnd, mayKnowOf } from "@lambkin/domain";
import { Button, Callout } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { careLooks } from "../../../components/care-badges";

export function ArchivedNotice({ onRestore }: { onRestore: () => unknown }): ReactElement {
  return (
    <Callout
      icon="archive"
      lead="Archived."
      text="Left out of kiosks, groups, texts and streaks. Past attendance still counts."
    >
      {useMay("archiveFamily") && (
        <Button size="small" label="Restore" className="self-start" onPress={onRestore} />
      )}
    </Callout>
  );
}

/** What a guest wrote stays on show after the review, since it may matter to a kid's safety. */
export function ReviewNotice({ family: { id, needsReview, reviewNote } }: { family: Family }): ReactElement {
  const edit = useEditFamilyMutation();
  const mayEdit = useMay("updateFamily");
  return (
    <>
      {needsReview && (
        <Callout
          tone="honey"
          icon="sparkles"
          lead="New from the kiosk."
          text="They typed this in themselves, and no admin has checked it yet."
        >
          {mayEdit && (
            <Button
              size="small"
              icon="checkmark"
              label="Mark as reviewed"
              className="self-start"
              onPress={() => edit({ id, needsReview: false })}
            />
          )}
        </Callout>
      )}
      {reviewNote ? <Callout icon="chatbox-ellipses" lead="From the family:" text={reviewNote} /> : null}
    </>
  );
}

export function BarredNotice({ parent, family }: { parent: Person; family: Family }): ReactNode {
  const kids = family.people.filter((kid) => !mayKnowOf(parent.id, kid)).map((kid) => kid.first);
  return (
    kids.length > 0 && (
      <Callout {...careLooks.barred} text={`${parent.first} must not collect ${joinWithAnd(kids)}.`} />
    )
  );
}
