import { randomUUID as uuid } from "node:crypto";
import type { Person } from "@lambkin/contract";
import {
  instantIn,
  onePerFamily,
  partsOf,
  personalize,
  recipientsOf,
  shiftDate,
  starterTemplates,
  stepFor,
  type StarterTemplateId,
} from "@lambkin/domain";
import logins from "../../../logins.json";
import { idOf, type Demo } from "./demo";

const choirReminder =
  "Hi {parent_first}! Choir starts again on Wednesday at 6, and we're saving a spot for {kid_first}.";

const starter = (id: StarterTemplateId): string => starterTemplates.find((it) => it.id === id)?.body ?? "";
const named =
  (...names: string[]) =>
  (kid: Person) =>
    names.includes(kid.first);

/** Hannah texts from an iPhone, which says what was sent. Sam's Android phone never does. */
export async function addTexts({ admin, as, ministry, setup, families, today }: Demo): Promise<void> {
  await admin.saveTextTemplate({ id: uuid(), name: "Choir reminder", body: choirReminder });

  const people = families.flatMap((family) => family.people);
  const book = {
    familyById: new Map(families.map((family) => [family.id, family])),
    personById: new Map(people.map((person) => [person.id, person])),
  };
  const sings = (kid: Person): boolean => kid.tagIds.includes(idOf("Choir", setup.tags));
  const runs = [
    {
      daysAgo: 16,
      by: logins.admin,
      label: "Parents of Eli Park",
      of: named("Eli"),
      body: starter("welcome"),
    },
    {
      daysAgo: 9,
      by: logins.volunteer,
      label: "Birthdays",
      of: named("Sofia", "Finn", "Maeve"),
      body: starter("birthday"),
    },
    { daysAgo: 4, by: logins.admin, label: "Choir", of: sings, body: choirReminder },
    {
      daysAgo: 1,
      by: logins.admin,
      label: "Parents of Owen Bennett",
      of: named("Owen"),
      body: starter("missed_you"),
    },
  ];

  for (const { daysAgo, by, label, of, body } of runs) {
    const sender = await as(by);
    const senderName = (await sender.getAccount()).current?.member.name ?? "";
    const kidIds = people.filter((person) => person.kind === "kid" && of(person)).map((kid) => kid.id);
    const recipients = onePerFamily(recipientsOf({ kidIds }, book).recipients);
    const { texts } = personalize(partsOf(body), recipients, { senderName, ministryName: ministry.name });
    const runId = uuid();
    const start = Date.parse(instantIn(ministry.timezone, shiftDate(today, { days: -daysAgo }), "16:10"));
    for (const [index, text] of texts.entries()) {
      const onIphone = index === 5 ? "cancelled" : "sent";
      await sender.logText({
        runId,
        label,
        body: text.body,
        outcome: by === logins.admin ? onIphone : "opened",
        at: new Date(start + index * 6_000).toISOString(),
        recipients: stepFor([text]).to.map((to) => ({ ...to, id: uuid() })),
      });
    }
  }
}
