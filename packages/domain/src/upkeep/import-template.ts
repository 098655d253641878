/** The template holds these alone, since a sample kid would sooner or later be imported. */
export const importTemplateHeadings: readonly string[] = [
  ...["First name", "Last name", "Birthdate", "Gender", "Grade", "School", "Allergies", "Special needs"],
  ...[1, 2].flatMap((n) => [`Parent ${n} name`, `Parent ${n} phone`, `Parent ${n} email`]),
  ...["Address", "Emergency contact", "Emergency phone", "May also collect", "Must not collect", "Tags"],
];
