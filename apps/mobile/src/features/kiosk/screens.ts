import { defineScreens } from "../../navigation/screens";
import { LockedScreen } from "./locked-screen";
import { KioskPinScreen } from "./setup/kiosk-pin-screen";
import { KioskSetupScreen } from "./setup/kiosk-setup-screen";
import { KiosksScreen } from "./setup/kiosks-screen";
import { PrinterScreen } from "./setup/printer-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    KioskSetup: undefined;
    Printer: undefined;
    KioskPin: undefined;
    Kiosks: undefined;
    LockedKiosk: undefined;
  }
}

export const kioskScreens = defineScreens({
  KioskSetup: {
    component: KioskSetupScreen,
    path: "kiosk",
    title: "Kiosk",
    needs: "addKiosk",
    section: { icon: "tablet-landscape-outline", activeIcon: "tablet-landscape" },
  },
  Printer: { component: PrinterScreen, path: "settings/printer", title: "Printer" },
  KioskPin: { component: KioskPinScreen, path: "settings/kiosk-pin", title: "Kiosk PIN", needs: "addKiosk" },
  Kiosks: { component: KiosksScreen, path: "settings/kiosks", title: "Kiosks", needs: "listKiosks" },
});

/** One screen, so that neither Back nor a link leads to another family, or out of the kiosk. */
export const lockedKioskScreens = defineScreens({
  LockedKiosk: { component: LockedScreen, path: "check-in", title: "Check in" },
});
