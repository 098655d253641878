import { randomUUID as uuid } from "node:crypto";
import logins from "../../../logins.json";
import type { Demo } from "./demo";

const rooms = [
  { name: "Nursery", minAgeMonths: 0, maxAgeMonths: 23, capacity: 10 },
  { name: "Toddlers", minAgeMonths: 24, maxAgeMonths: 59, capacity: 14 },
  { name: "Pre-K and K", minGrade: -1, maxGrade: 0, capacity: 16 },
  { name: "Grades 1–3", minGrade: 1, maxGrade: 3, capacity: 30 },
  { name: "Grades 4–5", minGrade: 4, maxGrade: 5, capacity: 24 },
];

const staff = [
  { name: "Sam Whitaker", email: logins.volunteer, canText: true },
  { name: "Priya Raman", email: "priya@example.org", canText: true },
  { name: "Marcus Bell", email: "marcus@example.org" },
  { name: "Joy Adeyemi", email: "joy@example.org" },
  { name: "Carol Finch", email: "carol@example.org" },
  { name: "Tess Holloway", email: null },
  { name: "Ben Ortega", email: null },
];

export async function addSetup({ admin, as }: Demo): Promise<void> {
  for (const room of rooms) await admin.addRoom({ id: uuid(), ...room });
  for (const name of ["Sunday", "Wednesday Club"]) await admin.addEventType({ id: uuid(), name });
  for (const name of ["Choir", "Bus rider", "Camp"]) await admin.addTag({ id: uuid(), name });
  for (const member of staff) {
    await admin.addStaff({ id: uuid(), role: "staff", ...member });
    if (member.email) await as(member.email);
  }
  await admin.addStaff({ id: uuid(), role: "staff", name: "Noel Park", email: "noel@example.org" });
}
