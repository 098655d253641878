import { useGroupQuery, useTicksQuery, type GroupView } from "@lambkin/api";
import { Loaded, Segmented, type PageFrameProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { ChecklistTab } from "./checklist/checklist-tab";
import { GroupMenu } from "./group-menu";
import { formatGroupSummary } from "./group-words";
import { MembersTab } from "./members-tab";
import { ReportSheet } from "./report-sheet";

const tabs = [
  { value: "members", label: "Members" },
  { value: "checklist", label: "Checklist" },
];

export interface GroupDetailProps {
  group: GroupView;
  /** A route parameter, so that it survives a reload and a rotation. */
  tab: string | undefined;
  onTabChange: (tab: string) => void;
}

export function GroupDetail({ group, tab, onTabChange }: GroupDetailProps): ReactElement {
  const activeTab = tab === "checklist" ? "checklist" : "members";
  const [reporting, setReporting] = useState(false);
  // Read on either tab, so that opening a group once is enough to tick it off later with no connection.
  const ticks = useTicksQuery(group.id);
  const onReport = (): void => setReporting(true);

  const frame: PageFrameProps = {
    title: group.name,
    above: formatGroupSummary(group),
    actions: <GroupMenu group={group} onReport={onReport} />,
    pinned: <Segmented options={tabs} value={activeTab} onChange={onTabChange} />,
  };
  return (
    <>
      {activeTab === "members" ? (
        <MembersTab frame={frame} group={group} onReport={onReport} />
      ) : (
        <ChecklistTab frame={frame} group={group} ticks={ticks} />
      )}
      {reporting && <ReportSheet group={group} ticks={ticks} onClose={() => setReporting(false)} />}
    </>
  );
}

export function GroupScreen({ route, navigation }: ScreenProps<"Group">): ReactElement {
  return (
    <Loaded as="page" query={useGroupQuery(route.params.groupId)}>
      {(group) => (
        <GroupDetail
          key={group.id}
          group={group}
          tab={route.params.tab}
          onTabChange={(tab) => navigation.setParams({ tab })}
        />
      )}
    </Loaded>
  );
}
