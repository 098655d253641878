import { useMay, usePushSync, useSide, useStanding } from "@lambkin/api";
import { parseStaffThreadLink, portalItemAt, type PortalItem, type StaffThread } from "@lambkin/domain";
import { once } from "es-toolkit";
import { useEffect } from "react";
import { Linking } from "react-native";
import { create } from "zustand";
import { useNavigator, useOpenTab } from "../../navigation/screens";
import { useAppInFront } from "./use-in-sight";

/** What a tapped push or a mailed link asked for. It waits here through a sign-in or a switch of sides. */
const useTarget = create<PortalItem | StaffThread | undefined>(() => undefined);

function setTarget(address: string | null): void {
  const target = portalItemAt(address ?? "") ?? parseStaffThreadLink(address ?? "");
  if (target) useTarget.setState(target, true);
}

const followOpeningLink = once(() => void Linking.getInitialURL().then(setTarget));

/** For the root: keeps a parent's device on push, and brings up the right side for a notice that is opened. */
export function useNotices(): void {
  const { client, workspace } = useStanding();
  const { hasBoth, switchTo } = useSide();
  const isParent = useMay("getMyThread");
  const target = useTarget();
  usePushSync(useAppInFront());
  useEffect(() => followOpeningLink(), []);

  useEffect(() => {
    if (!isParent) return;
    return client.services.push.onReceive(({ path, tapped }) => {
      workspace.catchUp();
      if (tapped) setTarget(path);
    });
  }, [client, workspace, isParent]);

  useEffect(() => {
    if (target && hasBoth) void switchTo(target.kind === "staffThread" ? "staff" : "parent");
  }, [target, hasBoth, switchTo]);
}

/** For the parent's navigator: goes to the item of a notice that was opened. */
export function useOpenedNotice(): void {
  const navigator = useNavigator();
  const openTab = useOpenTab();
  const target = useTarget();
  useEffect(() => {
    if (!target || target.kind === "staffThread") return;
    useTarget.setState(undefined, true);
    if (target.kind === "message") openTab("Conversation");
    else navigator.navigate("MyAnnouncement", { announcementId: target.id });
  }, [target, navigator, openTab]);
}

/** For the staff navigator: goes to the thread of a notice that was opened. */
export function useOpenedStaffNotice(): void {
  const navigator = useNavigator();
  const mayOpenThread = useMay("getThread");
  const target = useTarget();
  useEffect(() => {
    if (target?.kind !== "staffThread") return;
    useTarget.setState(undefined, true);
    if (mayOpenThread) navigator.navigate("Thread", { parentId: target.parentId });
  }, [target, navigator, mayOpenThread]);
}
