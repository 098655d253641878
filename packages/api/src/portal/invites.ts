import { useDirectWrite, type DirectWrite } from "../core";

export function useSetPortalAccessMutation(): DirectWrite<"setPortalAccess"> {
  return useDirectWrite("setPortalAccess");
}

export function useInviteToPortalMutation(): DirectWrite<"inviteToPortal"> {
  return useDirectWrite("inviteToPortal");
}
