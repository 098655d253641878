import { useMay, useRemembered, useThreadsQuery } from "@lambkin/api";
import { Chip, ChipRow, type PageFrameProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { AnnouncementList } from "./announcement-list";
import { ThreadList } from "./thread-list";

export function PortalTab(frame: PageFrameProps): ReactElement {
  const [threads = false, showThreads] = useRemembered<boolean>("portal-shows-threads");
  const unread = useThreadsQuery().data?.unread;
  if (!useMay("listThreads")) return <AnnouncementList {...frame} />;

  const Shown = threads ? ThreadList : AnnouncementList;
  const pinned = (
    <>
      {frame.pinned}
      <ChipRow>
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
