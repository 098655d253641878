import { useMay, usePushSync, useSide, useStanding } from "@lambkin/api";
import { portalItemAt, type PortalItem } from "@lambkin/domain";
import { once } from "es-toolkit";
import { useEffect } from "react";
import { Linking } from "react-native";
import { create } from "zustand";
import { useNavigator, useOpenTab } from "../../navigation/screens";
import { useAppInFront } from "./use-in-sight";

/** What a tapped push or a mailed link asked for. It waits here through a sign-in or a switch of sides. */
const useWanted = create<PortalItem | undefined>(() => undefined);

function want(address: string | null): void {
  const item = portalItemAt(address ?? "");
  if (item) useWanted.setState(item, true);
}

const followOpeningLink = once(() => void Linking.getInitialURL().then(want));

/** For the root: keeps a parent's device on push, and brings up the parent's side for a notice that is opened. */
export function useNotices(): void {
  const { client, workspace } = useStanding();
  const { hasBoth, switchTo } = useSide();
  const isParent = useMay("getMyThread");
  const wanted = useWanted();
  usePushSync(useAppInFront());
  useEffect(() => followOpeningLink(), []);

  useEffect(() => {
    if (!isParent) return;
    return client.services.push.onReceive(({ path, tapped }) => {
      workspace.catchUp();
      if (tapped) want(path);
    });
  }, [client, workspace, isParent]);

  useEffect(() => {
    if (wanted && hasBoth) void switchTo("parent");
  }, [wanted, hasBoth, switchTo]);
}

/** For the parent's navigator: goes to the item of a notice that was opened. */
export function useOpenedNotice(): void {
  const navigator = useNavigator();
  const openTab = useOpenTab();
  const wanted = useWanted();
  useEffect(() => {
    if (!wanted) return;
    useWanted.setState(undefined, true);
    if (wanted.kind === "message") openTab("Conversation");
    else navigator.navigate("MyAnnouncement", { announcementId: wanted.id });
  }, [wanted, navigator, openTab]);
}
