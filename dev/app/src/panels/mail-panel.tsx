import { EmptyState, Row, Rows, Text } from "@lambkin/ui";
import { noop } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { askDevServer } from "../dev-server";

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function MailPanel(): ReactElement {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const check = (): void => void askDevServer<Mail[]>("mail").then(setMails, noop);
    const timer = setInterval(check, 2_000);
    check();
    return () => clearInterval(timer);
  }, []);

  if (mails.length === 0)
    return (
      <EmptyState
        icon="mail-outline"
        title="No mail yet"
        message="Sign-in codes and invitations land here."
      />
    );
  return (
    <Rows>
      {mails.slice(0, 20).map(({ to, subject, text }, index) => (
        <Row key={index} title={subject} detail={`To ${to}`}>
          <Text variant="small" selectable>
            {text}
          </Text>
        </Row>
      ))}
    </Rows>
  );
}
