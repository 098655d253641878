import { useMinistry, usePersonNames, useSetup } from "@lambkin/api";
import type { AttendanceNote } from "@lambkin/contract";
import { dateIn, formatDay, formatTime, type AttendanceNoteKind } from "@lambkin/domain";
import { Avatar, Row, type IconName, type Tone } from "@lambkin/ui";
import type { ReactElement } from "react";

interface NoteLook {
  icon: IconName;
  tone: Tone;
  say: (about: { kid: string; room: string; adult: string }) => string;
}

const looks: Record<AttendanceNoteKind, NoteLook> = {
  mismatch: {
    icon: "close-circle-outline",
    tone: "alarm",
    say: ({ kid, room }) =>
      kid ? `Code mismatch for ${kid}` : `A code matched nobody${room && ` in ${room}`}`,
  },
  barred_adult: {
    icon: "hand-left-outline",
    tone: "alarm",
    say: ({ kid, adult }) => `${adult} came for ${kid} and was refused`,
  },
  doubtful_pickup: {
    icon: "warning-outline",
    tone: "alarm",
    say: ({ kid }) => `${kid} was released offline, by a list that was out of date`,
  },
  named_adult: {
    icon: "person-outline",
    tone: "meadow",
    say: ({ kid, adult }) => `${adult} collected ${kid}`,
  },
  unlisted_pickup: {
    icon: "help-circle-outline",
    tone: "honey",
    say: ({ kid, adult }) => `${adult} collected ${kid}, who wasn't listed`,
  },
  two_tags: { icon: "copy-outline", tone: "honey", say: ({ kid }) => `Two tags were printed for ${kid}` },
  override: {
    icon: "people-outline",
    tone: "honey",
    say: ({ kid, room }) => `${kid} was let into ${room} when it was full`,
  },
  over_capacity: {
    icon: "people-outline",
    tone: "honey",
    say: ({ kid, room }) => `${kid} joined ${room} offline, over capacity`,
  },
  undo: {
    icon: "arrow-undo-outline",
    tone: "plain",
    say: ({ kid, room }) => `${kid}'s check-in to ${room} was undone`,
  },
  move: { icon: "swap-horizontal", tone: "plain", say: ({ kid, room }) => `${kid} moved to ${room}` },
  reprint: { icon: "print-outline", tone: "plain", say: ({ kid }) => `${kid}'s tags were reprinted` },
};

export const isAlarming = ({ kind }: AttendanceNote): boolean => looks[kind].tone === "alarm";

export function NoteRow({ note }: { note: AttendanceNote }): ReactElement {
  const { timezone } = useMinistry();
  const { nameOf } = useSetup();
  const nameOfKid = usePersonNames();
  const { say, ...look } = looks[note.kind];
  const day = formatDay(dateIn(timezone, note.at), dateIn(timezone, new Date()));
  return (
    <Row
      title={say({
        kid: note.personId ? nameOfKid(note.personId) : (note.kidName ?? ""),
        room: nameOf(note.roomId),
        adult: note.adultName ?? "",
      })}
      detail={[day, formatTime(note.at, timezone), note.memberId ? nameOf(note.memberId) : "Kiosk"].join(
        " · ",
      )}
      leading={<Avatar {...look} />}
    />
  );
}
