import { newId, type TextingAbility } from "@lambkin/device";
import type { TextingRun } from "@lambkin/domain";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { syncAcrossTabs, useDevice, useRemembered, useRememberedAccessor, useStanding } from "../core";
import type { Workspace } from "../core/workspace";
import { TextSender, type ComposerState } from "./text-sender";

const shelfName = "textRuns";
// A tab with an outdated run would text a parent twice.
syncAcrossTabs(shelfName);

const senders = new WeakMap<Workspace, TextSender>();

/** This member's runs on this device, newest first. */
export function useTextRuns(): TextingRun[] {
  return useRemembered<TextingRun[]>(shelfName)[0] ?? [];
}

/** One for the session, because a composer can answer after the screen that opened it has gone. */
export function useTextSender(): TextSender {
  const { workspace } = useStanding();
  const { texting } = useDevice();
  const { getValue, setValue } = useRememberedAccessor<TextingRun[]>(shelfName);
  const sender =
    senders.get(workspace) ??
    new TextSender({
      texting,
      newId,
      store: setValue,
      runs: () => getValue() ?? [],
      // Straight into the outbox: the next text must not wait for the server.
      async log(text) {
        const note = { label: `Log a text: ${text.label}`, records: [] };
        await workspace.outbox.put(workspace.entryFor("logText", text, () => note));
        workspace.outbox.drain();
      },
    });
  senders.set(workspace, sender);
  return sender;
}

export function useComposerState(runId: string): ComposerState {
  return useStore(useTextSender().composers, (composers) => composers[runId]);
}

/** Undefined for the moment that the device takes to say. */
export function useTextingAbility(): TextingAbility | undefined {
  const { texting } = useDevice();
  const [ability, setAbility] = useState<TextingAbility>();
  useEffect(() => void texting.ability().then(setAbility), [texting]);
  return ability;
}
