import { useMay, useTextsQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { Button, Card, Loaded, Rows, Section, Text } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { LoggedTextRow } from "./logged-text-row";
import { byOpening } from "./logged-together";

function TheirTexts({ person }: { person: Person }): ReactElement {
  const query = useTextsQuery({ personId: person.id, pageSize: 3 });
  return (
    <Loaded query={query} as="section">
      {({ items }) =>
        items.length === 0 ? (
          <Card>
            <Text color="soft">{`No texts ${person.kind === "kid" ? "about" : "to"} ${person.first} yet.`}</Text>
          </Card>
        ) : (
          <>
            <Rows>
              {byOpening(items).map((opening) => (
                <LoggedTextRow key={opening[0].id} opening={opening} />
              ))}
            </Rows>
            {query.loadOlder && (
              <Button variant="text" size="small" label="Show older texts" onPress={query.loadOlder} />
            )}
          </>
        )
      }
    </Loaded>
  );
}

/** The texts to a parent, or about a kid, for those who may text. */
export function PersonTexts({ person }: { person: Person }): ReactNode {
  if (!useMay("listTexts")) return null;
  return (
    <Section title="Texts">
      <TheirTexts key={person.id} person={person} />
    </Section>
  );
}
