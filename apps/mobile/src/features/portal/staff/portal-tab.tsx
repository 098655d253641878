import { useMay, useRemembered, useThreadsQuery } from "@lambkin/api";
import { Chip, ChipRow, type PageFrameProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { AnnouncementList } from "./announcement-list";
import { ThreadList } from "./thread-list";

export function PortalTab(frame: PageFrameProps): ReactElement {
  const [prefersThreads = false, setPrefersThreads] = useRemembered<boolean>("portal-shows-threads");
  const unread = useThreadsQuery().data?.unread;
  // Unread messages decide only the initial list, so one that arrives later doesn't switch it.
  const [threads, setThreads] = useState(prefersThreads || Boolean(unread));
  if (!useMay("listThreads")) return <AnnouncementList {...frame} />;

  function showThreads(isVisible: boolean): void {
    setThreads(isVisible);
    void setPrefersThreads(isVisible);
  }

  const Shown = threads ? ThreadList : AnnouncementList;
  const pinned = (
    <>
      {frame.pinned}
      <ChipRow selectedIndex={threads ? 1 : 0}>
        <Chip role="radio" label="Announcements" selected={!threads} onPress={() => showThreads(false)} />
        <Chip
          role="radio"
          label={unread ? `Conversations · ${unread}` : "Conversations"}
          selected={threads}
          onPress={() => showThreads(true)}
        />
      </ChipRow>
    </>
  );
  return <Shown {...frame} pinned={pinned} />;
}
