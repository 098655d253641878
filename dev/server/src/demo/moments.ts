import { randomUUID as uuid } from "node:crypto";
import { asCalendarDay, shiftDate, type MomentType } from "@lambkin/domain";
import { memoize } from "es-toolkit";
import logins from "../../../logins.json";
import { idOf, type Demo } from "./demo";

const { admin: hannah, volunteer: sam } = logins;
const [priya, marcus, joy] = ["priya@example.org", "marcus@example.org", "joy@example.org"];

type Story = [
  sundaysAgo: number,
  author: string,
  kid: string,
  type: MomentType,
  body: string,
  sensitive?: true,
];

const stories: Story[] = [
  [
    22,
    sam,
    "Sofia",
    "conversation",
    "Nervous about third grade. Her best friend moved to Memphis over the summer.",
  ],
  [17, marcus, "Isaiah", "other", "Showed a new boy round without being asked, and saved him a seat."],
  [13, hannah, "Camila", "decision", "Baptized this morning, with her whole family in the front row."],
  [11, priya, "Finn", "prayer", "Their dog Biscuit is very old, and he is worried."],
  [8, sam, "Owen", "conversation", "Made the travel soccer team. Games may be on Sunday mornings."],
  [8, joy, "Mateo", "other", "Stayed in for all three songs with his headphones on. A first!"],
  [
    6,
    marcus,
    "Micah",
    "conversation",
    "Asked how anyone can know that the Bible is true. We talked for ten minutes.",
  ],
  [
    4,
    priya,
    "Piper",
    "conversation",
    "Quiet today. She said weekends are hard since the move. Told Hannah.",
    true,
  ],
  [4, sam, "Ruby", "decision", "Wants to give half of her birthday money to the food pantry."],
  [2, sam, "Ethan", "other", "Said the whole memory verse in front of the room."],
  [2, hannah, "Caleb", "prayer", "His mom is between jobs. He asked us not to tell the other kids.", true],
  [1, sam, "Sofia", "prayer", "Thankful that her abuela is home from the hospital."],
  [1, marcus, "Eli", "conversation", "New in town. Loves drawing comics, and knows nobody here yet."],
  [0, sam, "Zoë", "other", "Brought a friend from school, and taught her the actions to every song."],
  [
    0,
    sam,
    "Sofia",
    "conversation",
    "Wanted to know whether there are animals in heaven. She is hoping for horses.",
  ],
  [0, priya, "Lily", "prayer", "Her grandpa has surgery on Tuesday."],
  [0, marcus, "Micah", "decision", "Asked about being baptized at Easter."],
];

const connections: Record<string, Record<string, string | null>> = {
  "Hannah Reed": {
    Camila: "Follow-up after her baptism.",
    Caleb: null,
    Piper: "Check in with her mom monthly.",
    Mason: null,
  },
  "Sam Whitaker": {
    Sofia: "Small group leader.",
    Owen: "Ask about soccer.",
    Ruby: null,
    Ethan: "Buddy during music.",
    Zoë: null,
  },
  "Priya Raman": { Lily: null, Finn: null, Maeve: null, Sofia: "Choir." },
  "Marcus Bell": { Micah: "Meeting before Easter.", Isaiah: null, Eli: null },
  "Joy Adeyemi": { Mateo: "Keeps his headphones.", Talia: null },
};

export async function addMoments({ admin, as, setup, families, today }: Demo): Promise<void> {
  const kids = families
    .flatMap((family) => family.people)
    .flatMap(({ id, kind, first }) => (kind === "kid" ? { id, name: first } : []));
  const lastSunday = shiftDate(today, { days: -asCalendarDay(today).getDay() });
  const clientOf = memoize(as);

  for (const [sundaysAgo, author, kid, type, body, sensitive] of stories) {
    const happenedOn = shiftDate(lastSunday, { weeks: -sundaysAgo });
    await (
      await clientOf(author)
    ).addMoment({ id: uuid(), kidId: idOf(kid, kids), type, body, happenedOn, sensitive });
  }
  for (const [member, notes] of Object.entries(connections)) {
    for (const [kid, note] of Object.entries(notes))
      await admin.saveConnection({ kidId: idOf(kid, kids), memberId: idOf(member, setup.staff), note });
  }
}
