import type { Room } from "@lambkin/contract";
import { useState, type ReactNode } from "react";
import { MomentSheet } from "../../../components/moment-sheet";
import { CheckOutSheet } from "../check-out/check-out-sheet";
import { RollSheet } from "../roll/roll-sheet";
import { stayOf, type Roster } from "../roster";
import { KidSheet } from "./kid-sheet";
import { MoveSheet } from "./move-sheet";
import { StaffSheet } from "./staff-sheet";

type SheetName = "roll" | "staff" | "checkOut" | "kid" | "move" | "moment";
export type OpenSheet = (name: SheetName, kidId?: string) => void;

/** The sheets that Event and Room share, one at a time. */
export function useSheets(roster: Roster, room?: Room): { open: OpenSheet; sheet: ReactNode } {
  const [{ name, kidId = "" }, setShown] = useState<{ name?: SheetName; kidId?: string }>({});
  const open: OpenSheet = (name, kidId) => setShown({ name, kidId });
  const shared = { roster, onClose: () => setShown({}) };
  const stay = stayOf(roster, kidId);

  const sheets: Record<SheetName, ReactNode> = {
    roll: <RollSheet {...shared} room={room} />,
    staff: <StaffSheet {...shared} room={room} />,
    checkOut: <CheckOutSheet {...shared} room={room} kidId={kidId || undefined} />,
    kid: stay && <KidSheet {...shared} stay={stay} onOpen={(next) => open(next, kidId)} />,
    move: stay && <MoveSheet {...shared} stay={stay} />,
    moment: <MomentSheet kidId={kidId} onClose={shared.onClose} />,
  };
  return { open, sheet: name && sheets[name] };
}
