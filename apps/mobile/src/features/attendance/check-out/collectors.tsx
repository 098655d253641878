import type { Directory } from "@lambkin/api";
import { fold, isBarred, joinWithAnd, type ListedAdult, type PickupKind } from "@lambkin/domain";
import { Avatar, Row, Rows, Section, TextField } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { PersonAvatar } from "../../../components/person-avatar";
import type { ReleaseStep } from "./use-release";

export interface CollectorsProps {
  step: ReleaseStep;
  directory: Directory;
}

/** Who may and may not collect the kids who are leaving. Where the adult must be named, each is a choice. */
export function Collectors({ step, directory }: CollectorsProps): ReactElement {
  const { leavers, needsAdult, adult, setAdult } = step;
  const listed = (kind: PickupKind): ListedAdult[] =>
    uniqBy(
      leavers.flatMap(({ lists }) => lists[kind]),
      ({ name }) => fold(name),
    );
  const barred = listed("barred");
  const allowed = listed("allowed").filter((each) => !isBarred(each, barred));
  const typing = adult !== undefined && adult.id === undefined;

  function rowOf(kind: PickupKind, { id, name, note }: ListedAdult): ReactElement {
    const person = directory.personById.get(id);
    const theirs = leavers.filter(({ lists }) => lists[kind].some((each) => fold(each.name) === fold(name)));
    const only = theirs.length < leavers.length && `${joinWithAnd(theirs.map(({ kid }) => kid.first))} only`;
    return (
      <Row
        key={name}
        title={name}
        titleColor={kind === "barred" ? "alarm" : "ink"}
        detail={[only, note].filter(Boolean).join(" · ")}
        leading={person ? <PersonAvatar person={person} /> : <Avatar name={name} tone="plain" />}
        {...(needsAdult && {
          role: "radio",
          checked: adult?.id === id && adult.name === name,
          onPress: () => setAdult({ id, name }),
        })}
      />
    );
  }

  return (
    <>
      {barred.length > 0 && (
        <Section title="Must not collect">
          <Rows tone="alarm">{barred.map((each) => rowOf("barred", each))}</Rows>
        </Section>
      )}
      {(needsAdult || allowed.length > 0) && (
        <Section title={needsAdult ? "Who is collecting?" : "May collect"}>
          <Rows>
            {allowed.map((each) => rowOf("allowed", each))}
            {needsAdult && (
              <Row
                role="radio"
                title="Someone else"
                leading={<Avatar icon="create-outline" tone="plain" />}
                checked={typing}
                onPress={() => typing || setAdult({ name: "" })}
              />
            )}
          </Rows>
        </Section>
      )}
      {typing && (
        <TextField
          autoFocus
          kind="name"
          label="Adult's full name"
          value={adult.name}
          onChange={(name) => setAdult({ name })}
        />
      )}
    </>
  );
}
