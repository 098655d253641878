import {
  allOf,
  useAnnouncementQuery,
  useDirectoryQuery,
  useMay,
  useWithdrawAnnouncementMutation,
} from "@lambkin/api";
import type { Announcement, Family, Output } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import { Button, Callout, confirm, Figures, Loaded } from "@lambkin/ui";
import { partition } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import type { ScreenProps } from "../../../navigation/screens";
import { AnnouncementPage } from "../announcement-page";
import { OffPortal } from "./off-portal";
import { ParentsSection } from "./parents-section";

function WithdrawButton({ id, title, readCount, withdrawnAt }: Announcement): ReactNode {
  const withdraw = useWithdrawAnnouncementMutation();
  if (!useMay("withdrawAnnouncement") || withdrawnAt) return null;
  const question = {
    title: `Withdraw “${title}”?`,
    message: `It leaves every parent's portal, for good. ${counted(readCount, "parent has", "parents have")} read it so far.`,
    yes: "Withdraw it",
    danger: true,
  };
  return (
    <Button
      variant="outline"
      size="small"
      icon="arrow-undo-outline"
      label="Withdraw"
      className="bg-card"
      onPress={async () => (await confirm(question)) && withdraw({ id })}
    />
  );
}

function Readers({
  announcement,
  families,
}: {
  announcement: Output<"getAnnouncement">;
  families: readonly Family[];
}): ReactElement {
  // In family order, as in the composer.
  const people = families.flatMap((family) => family.people);
  const [readBy, unreadBy] = [new Set(announcement.readBy), new Set(announcement.unreadBy)];
  const readers = people.filter(({ id }) => readBy.has(id));
  const [offPortal, notYet] = partition(
    people.filter(({ id, archived }) => unreadBy.has(id) && !archived),
    (parent) => parent.portal === "off",
  );
  return (
    <>
      {announcement.withdrawnAt ? (
        <Callout tone="honey" icon="arrow-undo" lead="Withdrawn." text="Parents can no longer see it." />
      ) : (
        <>
          <Figures
            figures={[
              { label: "Read", value: announcement.readCount },
              { label: "Not yet", value: notYet.length },
              { label: "No portal", value: offPortal.length },
            ]}
          />
          <OffPortal parents={offPortal} wording={announcement} />
          <ParentsSection title="Haven't read it" parents={notYet} />
        </>
      )}
      <ParentsSection title="Have read it" parents={readers} />
    </>
  );
}

export function AnnouncementDetail({ id }: { id: string }): ReactElement {
  const query = allOf({ announcement: useAnnouncementQuery(id), directory: useDirectoryQuery() });
  return (
    <Loaded query={query} as="page">
      {({ announcement, directory }) => (
        <AnnouncementPage
          announcement={announcement}
          detail={`To ${announcement.groupName ?? "all parents"}`}
          tone={announcement.withdrawnAt ? "plain" : "clay"}
          actions={<WithdrawButton {...announcement} />}
        >
          <Readers announcement={announcement} families={directory.families} />
        </AnnouncementPage>
      )}
    </Loaded>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<"Announcement">): ReactElement {
  return <AnnouncementDetail id={route.params.announcementId} />;
}
