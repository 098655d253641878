import { exportRoutes } from "./exports";
import { importRoutes } from "./imports";
import { mergeRoutes } from "./merges";
import { promotionRoutes } from "./promotions";

export * from "./import-fields";
export * from "./imports";
export * from "./promotions";

export const upkeepRoutes = { ...importRoutes, ...mergeRoutes, ...promotionRoutes, ...exportRoutes };
