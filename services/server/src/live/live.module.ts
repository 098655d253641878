import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { Feed } from "./feed";
import { Listeners } from "./listeners";
import { LiveGateway } from "./live.gateway";

@Module({ imports: [AuthModule], providers: [Feed, Listeners, LiveGateway] })
export class LiveModule {}
