import type { z } from "zod";
import { attendanceRoutes } from "./attendance";
import { authRoutes } from "./auth";
import { eventRoutes } from "./events";
import { familyRoutes } from "./families";
import { groupRoutes } from "./groups";
import { kioskRoutes } from "./kiosk";
import { memberRoutes } from "./members";
import { momentRoutes } from "./moments";
import { portalRoutes } from "./portal";
import type { RouteSpec } from "./route";
import { setupRoutes } from "./setup";
import { statsRoutes } from "./stats";
import { textingRoutes } from "./texting";
import { upkeepRoutes } from "./upkeep";

/** The route table. Validation, permissions, the typed client and OpenAPI all come from here. */
export const routes = {
  ...authRoutes,
  ...setupRoutes,
  ...memberRoutes,
  ...familyRoutes,
  ...eventRoutes,
  ...attendanceRoutes,
  ...kioskRoutes,
  ...statsRoutes,
  ...groupRoutes,
  ...textingRoutes,
  ...momentRoutes,
  ...portalRoutes,
  ...upkeepRoutes,
};

type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What a caller may send, such as a phone number as typed. */
export type Draft<Name extends RouteName> = z.input<ReturnType<Routes[Name]["input"]>>;
/** The same once it is checked and tidied, which is itself a valid draft. */
export type Input<Name extends RouteName> = z.output<ReturnType<Routes[Name]["input"]>>;
export type Output<Name extends RouteName> = z.output<NonNullable<Routes[Name]["output"]>>;

export function specOf(name: RouteName): RouteSpec {
  return routes[name];
}
