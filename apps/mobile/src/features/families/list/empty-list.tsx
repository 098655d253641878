import { useMay } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { Button, EmptyState } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";

export function NoFamilies(): ReactElement {
  const navigator = useNavigator();
  if (!useMay("addFamily")) {
    return (
      <EmptyState title="No families yet" message="They'll show up here as soon as an admin adds them." />
    );
  }
  return (
    <EmptyState
      title="Add your first family"
      message="Parents, kids, allergies and photos, in one place and ready for check-in."
    >
      <Button icon="add" label="Add family" onPress={() => navigator.navigate("NewFamily")} />
      <Button
        variant="outline"
        icon="cloud-upload-outline"
        label="Import a spreadsheet"
        onPress={() => navigator.navigate("Import")}
      />
    </EmptyState>
  );
}

export interface NoMatchesProps {
  /** How many the same search would find among the archived. */
  archived: number;
  onShowArchived: () => void;
  onClear: () => void;
}

export function NoMatches({ archived, onShowArchived, onClear }: NoMatchesProps): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try fewer letters, part of a phone number, or fewer filters."
    >
      {archived > 0 && (
        <Button
          variant="outline"
          label={`Show ${counted(archived, "archived match", "archived matches")}`}
          onPress={onShowArchived}
        />
      )}
      <Button variant="quiet" label="Show all families" onPress={onClear} />
    </EmptyState>
  );
}
