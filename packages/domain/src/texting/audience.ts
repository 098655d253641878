/** Who a text is for. Both lists together mean those parents, about those kids. */
export interface TextAudience {
  /** "Grade 3 parents". */
  label: string;
  kidIds?: string[];
  parentIds?: string[];
  /** What only the screen that chose the kids knows about them, by kid id. */
  fields?: { streak?: Record<string, string>; room?: Record<string, string> };
}
