import { defineScreens } from "../../navigation/screens";
import { DuplicatesScreen } from "./duplicates/duplicates-screen";
import { MergeScreen } from "./duplicates/merge-screen";
import { ExportScreen } from "./export-screen";
import { ImportScreen } from "./import/import-screen";
import { SchoolYearScreen } from "./school-year/school-year-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Import: undefined;
    Duplicates: undefined;
    Merge: { id: string; otherId: string };
    NewSchoolYear: undefined;
    ExportAll: undefined;
  }
}

export const upkeepScreens = defineScreens({
  Import: { component: ImportScreen, path: "settings/import", title: "Import", needs: "importPeople" },
  Duplicates: {
    component: DuplicatesScreen,
    path: "settings/duplicates",
    title: "Duplicates",
    needs: "mergePeople",
  },
  Merge: {
    component: MergeScreen,
    path: "settings/duplicates/:id/:otherId",
    title: "Merge",
    needs: "mergePeople",
  },
  NewSchoolYear: {
    component: SchoolYearScreen,
    path: "settings/school-year",
    title: "New school year",
    needs: "promoteGrades",
  },
  ExportAll: {
    component: ExportScreen,
    path: "settings/export",
    title: "Export everything",
    needs: "exportEverything",
  },
});
