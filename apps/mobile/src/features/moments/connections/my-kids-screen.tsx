import { useMe, useSetup } from "@lambkin/api";
import { Segmented, type PageFrameProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/screens";
import { KidsOfMember } from "./kids-of-member";
import { TeamTab } from "./team-tab";
import { UnconnectedTab } from "./unconnected-tab";

const tabs = [
  { value: "mine", label: "My kids" },
  { value: "team", label: "Team" },
  { value: "unconnected", label: "Nobody yet" },
];

export function MyKidsScreen({ route, navigation }: ScreenProps<"MyKids">): ReactElement {
  const me = useMe();
  const tab = tabs.find(({ value }) => value === route.params?.tab)?.value ?? "mine";
  if (me.role !== "admin") return <KidsOfMember frame={{ title: "My kids" }} memberId={me.id} />;

  const frame: PageFrameProps = {
    title: "Connections",
    pinned: (
      <Segmented options={tabs} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
    ),
  };
  if (tab === "mine") return <KidsOfMember frame={frame} memberId={me.id} />;
  return tab === "team" ? <TeamTab frame={frame} /> : <UnconnectedTab frame={frame} />;
}

export function StaffKidsScreen({ route }: ScreenProps<"StaffKids">): ReactElement {
  const { memberId } = route.params;
  return (
    <KidsOfMember frame={{ above: "Connected to", title: useSetup().nameOf(memberId) }} memberId={memberId} />
  );
}
