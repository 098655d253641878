export interface TextTemplate {
  id: string;
  name: string;
  body: string;
}

export const starterTemplateIds = ["missed_you", "welcome", "birthday", "please_come"] as const;
export type StarterTemplateId = (typeof starterTemplateIds)[number];

// Each reads well for one kid or several, and has no character that would make a text cost more.
const starters: Record<StarterTemplateId, Omit<TextTemplate, "id">> = {
  missed_you: {
    name: "Missed you",
    body: "Hi {parent_first}, it's {my_first} from {ministry}. We've missed {kid_first} lately and hope all is well. We'd love to see you soon!",
  },
  welcome: {
    name: "Welcome",
    body: "Hi {parent_first}, it's {my_first} from {ministry}. We loved having {kid_first} with us! Text me here with any questions.",
  },
  birthday: {
    name: "Happy birthday",
    body: "Hi {parent_first}! Please wish {kid_first} a very happy birthday from {my_first} and everyone at {ministry}.",
  },
  please_come: {
    name: "Please come to the room",
    body: "Hi {parent_first}, it's {my_first} from {ministry}. Please come to {room} for {kid_first}. Thank you!",
  },
};

export const starterTemplates: TextTemplate[] = starterTemplateIds.map((id) => ({ id, ...starters[id] }));

export function isStarterTemplate(id: string): boolean {
  return id in starters;
}

/** The four that every ministry has, in its own wording where it changed them, and then those that it added. */
export function withStarterTemplates(saved: readonly TextTemplate[]): TextTemplate[] {
  return [
    ...starterTemplates.map((starter) => saved.find(({ id }) => id === starter.id) ?? starter),
    ...saved.filter(({ id }) => !isStarterTemplate(id)),
  ];
}
