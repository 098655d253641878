import type { MyAnnouncement } from "@lambkin/contract";
import { dateIn, formatDay, formatTime } from "@lambkin/domain";
import { Avatar, Card, Hero, Page, Row, type HeroProps } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { useClock } from "../../components/use-clock";
import { LinkedText } from "./linked-text";

export interface AnnouncementPageProps extends Pick<HeroProps, "detail" | "tone" | "actions"> {
  announcement: Omit<MyAnnouncement, "readAt">;
  children: ReactNode;
}

/** Staff see an announcement just as parents do, with their own parts under it. */
export function AnnouncementPage({ announcement, children, ...hero }: AnnouncementPageProps): ReactElement {
  const { title, body, authorName, sentAt } = announcement;
  const { today, timezone } = useClock();
  return (
    <Page hero={<Hero title={title} {...hero} />}>
      <Card className="mt-2 gap-1 pb-5 pt-1.5">
        <Row
          title={authorName}
          detail={`${formatDay(dateIn(timezone, sentAt), today)} · ${formatTime(sentAt, timezone)}`}
          leading={<Avatar name={authorName} />}
        />
        <LinkedText text={body} className="max-w-form leading-6" />
      </Card>
      {children}
    </Page>
  );
}
