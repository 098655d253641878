import { useMay } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { Hero, IconButton, MenuButton, Touchable } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { MovePersonSheet } from "../../components/move-person-sheet";
import { PersonAvatar } from "../../components/person-avatar";
import { usePersonLine } from "../../components/person-row";
import { useNavigator } from "../../navigation/screens";
import { PersonSheet, PhotoButton, RecordPhotoSheet, RemovalSheet } from "../families";

export function PersonHero({ person, family }: { person: Person; family: Family }): ReactElement {
  const navigator = useNavigator();
  const mayEdit = useMay("updatePerson");
  const line = usePersonLine(person);
  const [sheet, setSheet] = useState<"photo" | "edit" | "move" | "remove">();
  const close = (): void => setSheet(undefined);
  const name = fullName(person);
  const avatar = <PersonAvatar person={person} size="hero" />;

  return (
    <>
      <Hero
        title={name}
        detail={person.kind === "parent" ? "Parent" : line || "Kid"}
        leading={
          <View className="rounded-full border-4 border-card">
            {person.photoKey ? (
              <Touchable
                aria-label="Enlarge photo"
                className="rounded-full"
                onPress={() => setSheet("photo")}
              >
                {avatar}
              </Touchable>
            ) : (
              avatar
            )}
          </View>
        }
        actions={
          <>
            <PhotoButton owner={person} name={name} />
            {mayEdit && (
              <IconButton
                icon="create-outline"
                label={`Edit ${person.first}`}
                fill="card"
                onPress={() => setSheet("edit")}
              />
            )}
            <MenuButton
              title={name}
              fill="card"
              items={[
                mayEdit && {
                  label: "Move to another family",
                  icon: "swap-horizontal-outline",
                  onPress: () => setSheet("move"),
                },
                mayEdit && {
                  label: person.archived ? "Delete" : "Archive or delete",
                  icon: "trash-outline",
                  danger: true,
                  onPress: () => setSheet("remove"),
                },
              ]}
            />
          </>
        }
      />
      {sheet === "photo" && <RecordPhotoSheet owner={person} name={name} onClose={close} />}
      {sheet === "edit" && <PersonSheet family={family} person={person} onClose={close} />}
      {sheet === "move" && <MovePersonSheet family={family} person={person} onClose={close} />}
      {sheet === "remove" && (
        <RemovalSheet family={family} person={person} onClose={close} onDeleting={() => navigator.goBack()} />
      )}
    </>
  );
}
