export { PersonGroups } from "./person-groups";
