import { useMessageStaffMutation, useMinistry, useMyThreadQuery } from "@lambkin/api";
import { EmptyState, PageFrame } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Composer } from "../thread/composer";
import { Messages } from "../thread/messages";

export function ConversationScreen(): ReactElement {
  const { name } = useMinistry();
  const send = useMessageStaffMutation();
  return (
    <PageFrame
      narrow
      title="Messages"
      above={`You and ${name}`}
      footer={<Composer draftName="team" placeholder="Write to the team" onSend={send} />}
    >
      <Messages
        query={useMyThreadQuery()}
        empty={
          <EmptyState
            title="Say hello"
            message={`Ask a question, or tell us what we should know. Only you and the ${name} team can read this.`}
          />
        }
      />
    </PageFrame>
  );
}
