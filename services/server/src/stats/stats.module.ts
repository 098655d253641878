import { Module } from "@nestjs/common";
import { EventsModule } from "../events/events.module";
import { PresenceRecords } from "./presence-records";
import { StatsController } from "./stats.controller";
import { StreaksService } from "./streaks.service";
import { TrendsService } from "./trends.service";

@Module({
  imports: [EventsModule],
  controllers: [StatsController],
  providers: [PresenceRecords, StreaksService, TrendsService],
  exports: [StreaksService],
})
export class StatsModule {}
