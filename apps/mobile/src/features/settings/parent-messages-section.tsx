import { useMay, useNoticeSettingsQuery } from "@lambkin/api";
import { Loaded, Rows, Section } from "@lambkin/ui";
import type { ReactNode } from "react";
import { NoticeMailSwitch } from "../../components/notice-mail-switch";

export function ParentMessagesSection(): ReactNode {
  const query = useNoticeSettingsQuery();
  if (!useMay("getThread")) return null;
  return (
    <Section title="Messages from parents">
      <Loaded query={query} as="section">
        {({ mail }) => (
          <Rows>
            <NoticeMailSwitch audience="staff" on={mail.staff} />
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}
