import { useSetup } from "@lambkin/api";
import { counted, joinWithAnd } from "@lambkin/domain";
import { Avatar, Badge, ListPage, Row, type PageFrameProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";
import { useConnectedKids } from "./use-connected-kids";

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
            detail={joinWithAnd(kids.map(({ kid }) => kid.first)) || "No kids yet"}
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
