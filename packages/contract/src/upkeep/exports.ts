import { z } from "zod";
import { download, flag } from "../fields";
import { route } from "../route";

export const exportRoutes = {
  /** A zip of CSV files and photos. */
  exportEverything: route("GET /export", {
    callers: ["admin"],
    input: z.object({ photos: flag.default(true) }),
    output: download,
  }),
};
