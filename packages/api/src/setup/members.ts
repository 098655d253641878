import type { StaffMember } from "@lambkin/contract";
import { alphabetical } from "@lambkin/domain";
import {
  defineRead,
  partOf,
  useDirectWrite,
  useQueuedWrite,
  useRead,
  withChanged,
  type DirectWrite,
  type QueuedWrite,
  type Read,
} from "../core";
import { useSetup } from "./setup";

const staffRead = defineRead("listStaff", {
  pending: {
    updateStaff: ({ items }, { disabled, ...fields }) => {
      const status = disabled === undefined ? undefined : disabled ? "disabled" : "active";
      return { items: withChanged(items, { ...fields, status }) };
    },
  },
});

export function useStaffQuery(): Read<StaffMember[]> {
  return partOf(useRead(staffRead, {}), ({ items }) => alphabetical(items, (member) => member.name));
}

export function useAddStaffMutation(): DirectWrite<"addStaff"> {
  return useDirectWrite("addStaff");
}

export function useUpdateStaffMutation(): QueuedWrite<"updateStaff"> {
  const { nameOf } = useSetup();
  return useQueuedWrite("updateStaff", ({ id }) => ({
    label: `Change what ${nameOf(id)} may do`,
    records: [id],
  }));
}

export function useResendInvitationMutation(): DirectWrite<"resendInvitation"> {
  return useDirectWrite("resendInvitation");
}
