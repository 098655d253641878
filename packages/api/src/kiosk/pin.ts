import { newId, type DeviceServices } from "@lambkin/device";
import { pinPauseSeconds } from "@lambkin/domain";
import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { fromByteArray } from "base64-js";
import { useDevice } from "../core";
import { rereadDeviceValues, useDeviceValue } from "./device-values";

/** Wrong tries are stored with it, so that a restart doesn't give them back. */
interface StoredPin {
  salt: string;
  hash: string;
  wrongTries: number;
  triedAt: number;
}

const secretName = "kiosk-pin";

// In JavaScript, because a browser hides its own hashing on a page that isn't served over https.
const hashOf = (pin: string, salt: string): string => fromByteArray(pbkdf2(sha256, pin, salt, { c: 2_000 }));

const readPin = async ({ secrets }: DeviceServices): Promise<StoredPin | null> =>
  JSON.parse((await secrets.get(secretName)) ?? "null") as StoredPin | null;

/** A clock that was set back must not lengthen the wait. */
const secondsToWait = ({ wrongTries, triedAt }: StoredPin): number =>
  Math.max(0, pinPauseSeconds(wrongTries) - Math.floor(Math.abs(Date.now() - triedAt) / 1000));

export interface KioskPin {
  isSet: boolean | undefined;
  set: (pin: string) => Promise<void>;
  /** While there are seconds to wait, even the right PIN opens nothing. */
  check: (pin: string) => Promise<{ opens: boolean; waitSeconds: number }>;
}

export function useKioskPin(): KioskPin {
  const device = useDevice();
  const known = useDeviceValue(readPin);
  const store = (pin: StoredPin): Promise<void> => device.secrets.set(secretName, JSON.stringify(pin));
  return {
    isSet: known === undefined ? undefined : known !== null,

    async set(pin) {
      const salt = newId();
      await store({ salt, hash: hashOf(pin, salt), wrongTries: 0, triedAt: 0 });
      rereadDeviceValues();
    },

    async check(pin) {
      const stored = await readPin(device);
      if (!stored) return { opens: false, waitSeconds: 0 };
      if (secondsToWait(stored) > 0) return { opens: false, waitSeconds: secondsToWait(stored) };
      const opens = hashOf(pin, stored.salt) === stored.hash;
      const tried = { ...stored, wrongTries: opens ? 0 : stored.wrongTries + 1, triedAt: Date.now() };
      await store(tried);
      return { opens, waitSeconds: secondsToWait(tried) };
    },
  };
}
