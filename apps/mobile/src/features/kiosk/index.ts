export { StrayCheckIns } from "./setup/stray-check-ins";
