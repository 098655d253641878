export { PersonTexts } from "./log/person-texts";
export { TextsTab } from "./log/texts-tab";
export { UnfinishedTexts } from "./run/unfinished-texts";
