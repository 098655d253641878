export { DriftingPrompt } from "./streaks/drifting-prompt";
export { PersonStreaks } from "./streaks/person-streaks";
