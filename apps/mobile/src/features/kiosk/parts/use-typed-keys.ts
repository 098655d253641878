import { noop } from "es-toolkit";

/** Phones and tablets send keys only to a text field, so there the keypad on screen is the only one. */
export const useTypedKeys: (onKey: (key: string) => boolean) => void = noop;
