import { Button, type ButtonProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useKioskScale } from "./use-kiosk-scale";

/** Nothing that a family taps is smaller. */
export const kioskTarget = { minHeight: 64 } as const;

export function KioskButton(props: Omit<ButtonProps, "size">): ReactElement {
  return useKioskScale().roomy ? (
    <Button size="kiosk" {...props} />
  ) : (
    <Button style={kioskTarget} {...props} />
  );
}
