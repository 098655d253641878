import { useRemembered } from "@lambkin/api";

/** Whether this leader scans or types. Remembered, so that the camera is ready for the next tag. */
export function useScanning(): ReturnType<typeof useRemembered<boolean>> {
  return useRemembered<boolean>("scan claim tags");
}
