import type { Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import { once, withTimeout } from "es-toolkit";
import { Database } from "../database/database";
import { describeApi } from "./open-api";
import { Refusal } from "./refusal";
import { Route } from "./route";

const description = once(describeApi);
const healthTimeoutMs = 5_000;

@Controller()
export class ServiceController {
  constructor(private readonly db: Database) {}

  @Route("health")
  async health(): Promise<Output<"health">> {
    await withTimeout(() => this.db.pool.query("select 1"), healthTimeoutMs).catch(() => {
      throw new Refusal("unavailable", "The database isn't answering.");
    });
    return { ok: true };
  }

  @Route("openApi")
  openApi(): Output<"openApi"> {
    return description();
  }
}
