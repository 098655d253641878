import { allOf, useArchivePersonMutation, useFamilyQuery, usePersonQuery } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { Loaded, Page } from "@lambkin/ui";
import { useDeferredValue, type ReactElement } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { AttendanceHistory } from "../attendance";
import { ArchivedNotice, BarredNotice } from "../families";
import { PersonGroups } from "../groups";
import { KidActions, PersonConnections, PersonMoments } from "../moments";
import { PortalMessageButton } from "../portal";
import { PersonStreaks } from "../stats";
import { PersonTexts } from "../texting";
import { CareSection } from "./care-section";
import { FamilySection } from "./family-section";
import { Actions, Column, Columns } from "./layout";
import { PersonHero } from "./person-hero";
import { PickupSection } from "./pickup-section";
import { ContactSection, ProfileSection } from "./profile-sections";
import { TextParentButton } from "./text-parent-button";

interface RecordProps {
  person: Person;
  family: Family;
}

function KidActivity({ kid }: { kid: Person }): ReactElement {
  return (
    <>
      {!kid.archived && <PersonStreaks kid={kid} />}
      <PersonMoments kid={kid} />
      <AttendanceHistory kid={kid} />
      <PersonTexts person={kid} />
      <PersonConnections kid={kid} />
      <PersonGroups person={kid} />
    </>
  );
}

function KidRecord({ person: kid, family }: RecordProps): ReactElement {
  // The care notes render first, without waiting for the six activity sections.
  const isActivityReady = useDeferredValue(true, false);
  return (
    <Columns>
      <Column>
        <CareSection kid={kid} />
        <Actions>
          <TextParentButton person={kid} />
          <KidActions kid={kid} />
        </Actions>
        <PickupSection kid={kid} family={family} />
        <FamilySection person={kid} family={family} />
        <ProfileSection kid={kid} />
      </Column>
      <Column>{isActivityReady && <KidActivity kid={kid} />}</Column>
    </Columns>
  );
}

function ParentRecord({ person: parent, family }: RecordProps): ReactElement {
  return (
    <Columns>
      <Column>
        <BarredNotice parent={parent} family={family} />
        <ContactSection parent={parent} />
        <Actions>
          <TextParentButton person={parent} />
          <PortalMessageButton parent={parent} />
        </Actions>
      </Column>
      <Column>
        <FamilySection person={parent} family={family} />
        <PersonTexts person={parent} />
        <PersonGroups person={parent} />
      </Column>
    </Columns>
  );
}

export function PersonScreen({ route }: ScreenProps<"Person">): ReactElement {
  const archive = useArchivePersonMutation();
  const person = usePersonQuery(route.params.personId);
  const family = useFamilyQuery(person.data?.familyId ?? "");
  return (
    <Loaded query={allOf<RecordProps>({ person, family })} as="page">
      {(record) => {
        const { id, kind, archived } = record.person;
        return (
          <Page key={id} hero={<PersonHero {...record} />}>
            {archived && <ArchivedNotice onRestore={() => archive({ id, archived: false })} />}
            {kind === "kid" ? <KidRecord {...record} /> : <ParentRecord {...record} />}
          </Page>
        );
      }}
    </Loaded>
  );
}
