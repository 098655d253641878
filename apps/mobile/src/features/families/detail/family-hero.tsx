import { useMay, usePhoto } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { familyName } from "@lambkin/domain";
import { Button, Hero, IconButton, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useTextParents } from "../../../components/use-text-parents";
import { FamilySheet } from "../forms/family-sheet";
import { PhotoButton } from "../photos/photo-button";

export function FamilyHero({ family }: { family: Family }): ReactElement {
  const wide = useIsWide();
  const textParents = useTextParents();
  const [editing, setEditing] = useState(false);
  const title = `${familyName(family.people)} family`;
  const parentIds = family.people.filter((it) => it.kind === "parent" && !it.archived).map((it) => it.id);
  const edit =
    useMay("updateFamily") && ({ icon: "create-outline", onPress: () => setEditing(true) } as const);

  return (
    <>
      <Hero
        title={title}
        detail={family.address ?? undefined}
        photo={usePhoto(family.photoKey, "full")}
        trailing={edit && wide && <Button {...edit} size="small" label="Edit" aria-label="Edit family" />}
        actions={
          <>
            {textParents && parentIds.length > 0 && (
              <IconButton
                icon="chatbubbles-outline"
                label="Text the parents"
                fill="card"
                onPress={() => textParents({ label: title, parentIds })}
              />
            )}
            <PhotoButton owner={family} name={title} />
            {edit && !wide && <IconButton {...edit} label="Edit family" fill="card" />}
          </>
        }
      />
      {editing && <FamilySheet family={family} onClose={() => setEditing(false)} />}
    </>
  );
}
