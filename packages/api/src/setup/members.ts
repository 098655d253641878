import { useDirectWrite, type DirectWrite } from "../core";

export function useAddStaffMutation(): DirectWrite<"addStaff"> {
  return useDirectWrite("addStaff");
}
