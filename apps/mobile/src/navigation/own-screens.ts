import { createContext, useContext } from "react";
import type { ScreenSpec, ScreenTable } from "./screens";

/** All the screens of whoever is signed in: the staff's or a parent's. */
export const OwnScreens = createContext<ScreenTable>({});

type Test = (screen: ScreenSpec) => unknown;

export function screensWhere(screens: ScreenTable, test: Test): ScreenTable {
  return Object.fromEntries(Object.entries(screens).filter(([, screen]) => test(screen)));
}

export function useOwnScreens(test: Test): ScreenTable {
  return screensWhere(useContext(OwnScreens), test);
}
