import type { PartialState, NavigationState } from "@react-navigation/native";
import { findKey } from "es-toolkit";
import type { ScreenTable } from "./screens";

type LinkedState = PartialState<NavigationState>;

/** The section that the path of the screen `name` starts with. */
export function findSectionName(screens: ScreenTable, name: string): string | undefined {
  const firstSegment = screens[name]?.path.split("/")[0];
  return findKey(screens, ({ path, section }) => section !== undefined && path === firstSegment);
}

/** Puts a screen's section under it, so that Back after a link or a reload leads there and not to Home. */
export function insertSectionRoute(screens: ScreenTable, state: LinkedState): LinkedState {
  const [root, linked] = state.routes;
  const name = linked && findSectionName(screens, linked.name);
  if (!root || !name || name === linked.name) return state;
  return screens[name]?.section?.tab
    ? { routes: [{ ...root, state: { routes: [{ name }] } }, linked] }
    : { routes: [root, { name }, linked] };
}
