import { useGroupQuery, useTicksQuery, type GroupView } from "@lambkin/api";
import { Loaded, Segmented, type PageFrameProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { ChecklistTab } from "./checklist/checklist-tab";
import { GroupMenu } from "./group-menu";
import { groupLooks, sizeOf } from "./group-words";
import { MembersTab } from "./members-tab";
import { ReportSheet } from "./report-sheet";

const tabs = [
  { value: "members", label: "Members" },
  { value: "checklist", label: "Checklist" },
];

export function GroupDetail({ group }: { group: GroupView }): ReactElement {
  const [tab, setTab] = useState("members");
  const [reporting, setReporting] = useState(false);
  // Read on either tab, so that opening a group once is enough to tick it off later with no connection.
  const ticks = useTicksQuery(group.id);
  const onReport = (): void => setReporting(true);

  const frame: PageFrameProps = {
    title: group.name,
    above: `${groupLooks[group.kind].label} · ${sizeOf(group)}`,
    actions: <GroupMenu group={group} onReport={onReport} />,
    pinned: <Segmented options={tabs} value={tab} onChange={setTab} />,
  };
  return (
    <>
      {tab === "members" ? (
        <MembersTab frame={frame} group={group} onReport={onReport} />
      ) : (
        <ChecklistTab frame={frame} group={group} ticks={ticks} />
      )}
      {reporting && <ReportSheet group={group} ticks={ticks} onClose={() => setReporting(false)} />}
    </>
  );
}

export function GroupScreen({ route }: ScreenProps<"Group">): ReactElement {
  return (
    <Loaded as="page" query={useGroupQuery(route.params.groupId)}>
      {(group) => <GroupDetail key={group.id} group={group} />}
    </Loaded>
  );
}
