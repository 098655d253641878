import { useDevice, useMinistry } from "@lambkin/api";
import { tagsFor, type CheckInToPrint } from "@lambkin/domain";
import { toast } from "@lambkin/ui";

/** "Sent" is as much as a system tells us. */
export type PrintOutcome = "sent" | "no_printer" | "failed";

/** Prints a check-in's name tags and claim tag on this device's printer. It never rejects. */
export function usePrintTags(): (checkIn: CheckInToPrint) => Promise<PrintOutcome> {
  const { printer } = useDevice();
  const ministry = useMinistry();
  return async (checkIn) => {
    try {
      const pairing = await printer.pairing();
      if (!pairing) return "no_printer";
      await printer.print(tagsFor(checkIn, ministry), pairing);
      return "sent";
    } catch {
      return "failed";
    }
  };
}

const notices: Record<PrintOutcome, string> = {
  sent: "Sent to the printer",
  no_printer: "No printer is paired with this device.",
  failed: "That didn't print. Check the printer, and try again.",
};

export function announcePrint(outcome: PrintOutcome): void {
  toast(notices[outcome], outcome === "sent" ? "meadow" : "alarm");
}
