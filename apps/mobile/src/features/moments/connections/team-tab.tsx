import { useSetup } from "@lambkin/api";
import { counted, joinWithAnd } from "@lambkin/domain";
import { Avatar, Badge, ListPage, Row, type PageFrameProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";
import { useConnectedKids, type ConnectedKid } from "./use-connected-kids";

const maxListedNames = 6;

/** "Mia, Eli and Zoë", ending in "and 4 more" past `maxListedNames`. */
function formatKidNames(connections: readonly ConnectedKid[]): string {
  const names = connections.slice(0, maxListedNames).map(({ kid }) => kid.first);
  const omittedCount = connections.length - names.length;
  return joinWithAnd(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}

export function TeamTab({ frame }: { frame: PageFrameProps }): ReactElement {
  const navigator = useNavigator();
  const { staff } = useSetup();
  const query = useConnectedKids();
  return (
    <ListPage
      {...frame}
      joined
      query={query}
      items={query.data ? staff : []}
      keyOf={({ id }) => id}
      renderItem={({ id, name }) => {
        const kids = query.data?.[id] ?? [];
        return (
          <Row
            title={name}
            detail={formatKidNames(kids) || "No kids yet"}
            leading={<Avatar name={name} />}
            trailing={
              kids.length > 0 ? <Badge tone="meadow" label={counted(kids.length, "kid")} /> : undefined
            }
            onPress={() => navigator.navigate("StaffKids", { memberId: id })}
          />
        );
      }}
    />
  );
}
