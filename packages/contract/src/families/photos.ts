import { limits } from "@lambkin/domain";
import { z } from "zod";
import { bytes, download, id } from "../fields";
import { route } from "../route";

export const notAPhoto = "That file isn't a photo that we can read. Choose a JPEG or PNG.";

const write = { callers: ["admin"], topics: ["families"] } as const;

export const photoRoutes = {
  /** Each upload brings a new key, so that no cache can show the photo that it replaced. */
  setPhoto: route("PUT /photos/:photoKey", {
    ...write,
    input: z.object({ photoKey: id, of: z.enum(["family", "person"]), ownerId: id, bytes }),
    output: z.object({ photoKey: z.string() }),
    upload: { contentType: "image/jpeg", maxBytes: limits.photoBytes },
    timeoutMs: 30_000,
  }),
  removePhoto: route("DELETE /photos/:photoKey", { ...write, input: z.object({ photoKey: id }) }),
  getPhoto: route("GET /photos/:photoKey", {
    callers: ["staff"],
    input: z.object({ photoKey: id, size: z.enum(["full", "thumbnail"]).default("full") }),
    output: download,
  }),
};
