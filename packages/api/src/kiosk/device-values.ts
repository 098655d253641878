import type { DeviceServices } from "@lambkin/device";
import { useEffect, useState } from "react";
import { create } from "zustand";
import { useDevice } from "../core";

const useEdition = create(() => 0);

export function rereadDeviceValues(): void {
  useEdition.setState((edition) => edition + 1);
}

/** A setting that belongs to the device, not to a session. It is undefined until it has been read. */
export function useDeviceValue<Value>(read: (device: DeviceServices) => Promise<Value>): Value | undefined {
  const device = useDevice();
  const edition = useEdition();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    read(device).then(setValue, (error: unknown) => device.crashes.record(error));
  }, [device, edition, read]);
  return value;
}
