import type { Output } from "@lambkin/contract";
import { defineRead, useMay, useQueuedWrite, useRead, type QueuedWrite, type Read } from "../core";

const noticeSettingsRead = defineRead("getNoticeSettings", {
  pending: {
    setNoticeMails: (settings, { audience, on }) => ({
      ...settings,
      mail: { ...settings.mail, [audience]: on },
    }),
  },
});

export function useNoticeSettingsQuery(): Read<Output<"getNoticeSettings">> {
  return useRead(noticeSettingsRead, {}, { enabled: useMay("getNoticeSettings") });
}

export function useSetNoticeMailsMutation(): QueuedWrite<"setNoticeMails"> {
  return useQueuedWrite("setNoticeMails", ({ on }) => ({
    label: `Turn email notices ${on ? "on" : "off"}`,
    records: [],
  }));
}
