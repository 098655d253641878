import { allOf, partOf, useDirectoryQuery, useStaffConnectionsQuery, type Read } from "@lambkin/api";
import type { Person, StaffConnection } from "@lambkin/contract";
import { alphabetical, fullName } from "@lambkin/domain";
import { groupBy } from "es-toolkit";

export type ConnectedKid = StaffConnection & { kid: Person };

/** Each staff member's kids, by member id: A to Z, without the archived. */
export function useConnectedKids(): Read<Record<string, ConnectedKid[]>> {
  const read = allOf({ connections: useStaffConnectionsQuery(), directory: useDirectoryQuery() });
  return partOf(read, ({ connections, directory }) => {
    const current = connections.flatMap((connection) => {
      const kid = directory.personById.get(connection.kidId);
      return kid && !kid.archived ? { ...connection, kid } : [];
    });
    return groupBy(
      alphabetical(current, ({ kid }) => fullName(kid)),
      ({ memberId }) => memberId,
    );
  });
}
