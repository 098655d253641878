import type { Directory } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fullName, isBarred, pickupListsOf, type PickupLists } from "@lambkin/domain";

export interface Contact {
  name: string;
  phone: string;
  emergency?: boolean;
}

export function pickupListsFor({ familyById }: Directory, kid: Person): PickupLists {
  return pickupListsOf(kid, familyById.get(kid.familyId)?.people ?? []);
}

/** Who to call about a kid: parents, then the emergency contact, and never an adult who must not collect. */
export function contactsOf(directory: Directory, kid: Person): Contact[] {
  const { people = [], emergencyName, emergencyPhone } = directory.familyById.get(kid.familyId) ?? {};
  const { allowed, barred } = pickupListsFor(directory, kid);
  const listedIn = (list: PickupLists["barred"]): Person[] =>
    people.filter((person) => list.some((adult) => adult.id === person.id));

  const parents = listedIn(allowed).flatMap(({ phone, ...parent }) =>
    phone ? { name: fullName(parent), phone } : [],
  );
  const name = emergencyName ?? "Emergency contact";
  const unsafe = isBarred({ name }, barred) || listedIn(barred).some(({ phone }) => phone === emergencyPhone);
  return emergencyPhone && !unsafe ? [...parents, { name, phone: emergencyPhone, emergency: true }] : parents;
}
