import { useMay } from "@lambkin/api";
import { MenuButton } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/screens";

const chores = [
  { screen: "Import", label: "Import", detail: "From a spreadsheet", icon: "cloud-upload-outline" },
  {
    screen: "Duplicates",
    label: "Duplicates",
    detail: "Merge people who are here twice",
    icon: "git-merge-outline",
  },
  {
    screen: "NewSchoolYear",
    label: "New school year",
    detail: "Move every grade up",
    icon: "school-outline",
  },
  {
    screen: "ExportAll",
    label: "Export everything",
    detail: "Spreadsheets and photos",
    icon: "download-outline",
  },
] as const;

export function UpkeepMenu(): ReactNode {
  const navigator = useNavigator();
  if (!useMay("importPeople")) return null;
  const items = chores.map(({ screen, ...item }) => ({ ...item, onPress: () => navigator.navigate(screen) }));
  return <MenuButton title="Records" label="Import and upkeep" items={items} />;
}
