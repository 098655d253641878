export { TextsTab } from "./log/texts-tab";
