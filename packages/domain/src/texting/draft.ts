import type { Instant } from "../time";
import type { TextAudience } from "./audience";
import type { StarterTemplateId } from "./templates";

/** The input from which personal texts are computed. */
export interface TextDraftContent {
  audience?: TextAudience;
  /** `audience` is a snapshot of a group or list, taken at this time. */
  audienceChosenAt?: Instant;
  /** Supplies the body while `body` is undefined. */
  template?: StarterTemplateId;
  body?: string;
  onePerFamily?: boolean;
  /** Deselected recipients, in E.164. */
  excludedPhones?: string[];
}
