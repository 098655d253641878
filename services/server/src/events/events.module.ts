import { Module } from "@nestjs/common";
import { EventsController } from "./events.controller";
import { EventsService } from "./events.service";
import { SeriesController } from "./series.controller";
import { SeriesService } from "./series.service";

@Module({
  controllers: [EventsController, SeriesController],
  providers: [EventsService, SeriesService],
  exports: [EventsService],
})
export class EventsModule {}
