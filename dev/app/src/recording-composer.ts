import type { Texting } from "@lambkin/device";
import type { TextOutcome } from "@lambkin/domain";
import { create } from "zustand";

export const pretendDevices = ["iPhone", "Android", "Laptop"] as const;

interface Composed {
  phones: string[];
  body: string;
}

interface ComposerState {
  actingAs: (typeof pretendDevices)[number];
  open?: Composed & { close: (sent: boolean) => void };
  /** Newest first. */
  recorded: (Composed & { sent: boolean })[];
}

export const useComposer = create<ComposerState>(() => ({ actingAs: "iPhone", recorded: [] }));

function show(text: Composed): Promise<TextOutcome> {
  return new Promise((resolve) => {
    function close(sent: boolean): void {
      const { actingAs, recorded } = useComposer.getState();
      useComposer.setState({ open: undefined, recorded: [{ ...text, sent }, ...recorded] });
      if (actingAs === "Android") resolve("opened");
      else resolve(sent ? "sent" : "cancelled");
    }
    useComposer.setState({ open: { ...text, close } });
  });
}

/** The real composer on a real phone. Anywhere else, one that shows each text and records it for the drawer. */
export function withRecordingComposer(real: Texting): Texting {
  return {
    async ability() {
      const own = await real.ability();
      return own !== "none" || useComposer.getState().actingAs === "Laptop" ? own : "group";
    },
    compose: async (phones, body) =>
      (await real.ability()) === "none" ? show({ phones, body }) : real.compose(phones, body),
    copy: (text) => real.copy(text),
  };
}
