import { useThreadsQuery } from "@lambkin/api";
import { Segmented, type PageFrameProps } from "@lambkin/ui";
import type { ComponentType, ReactElement } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { PortalTab } from "../portal";
import { TextsTab } from "../texting";

interface MessagesTab {
  value: string;
  label: string;
  /** Draws the whole page, with the title and tabs that it is given. */
  Tab: ComponentType<PageFrameProps>;
}

export function MessagesScreen({ route, navigation }: ScreenProps<"Messages">): ReactElement {
  const unread = useThreadsQuery().data?.unread;
  const tabs: [MessagesTab, MessagesTab] = [
    { value: "texts", label: "Texts", Tab: TextsTab },
    { value: "portal", label: unread ? `Portal · ${unread}` : "Portal", Tab: PortalTab },
  ];
  const { value, Tab } = tabs.find((tab) => tab.value === route.params?.tab) ?? tabs[0];
  return (
    <Tab
      title="Messages"
      pinned={<Segmented options={tabs} value={value} onChange={(tab) => navigation.setParams({ tab })} />}
    />
  );
}
