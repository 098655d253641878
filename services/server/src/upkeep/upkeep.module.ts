import { Module } from "@nestjs/common";
import { FamiliesModule } from "../families/families.module";
import { ExportsService } from "./exports/exports.service";
import { FilesController } from "./files.controller";
import { ImportWriter } from "./imports/import-writer";
import { ImportsService } from "./imports/imports.service";
import { MergesController } from "./merges/merges.controller";
import { MergesService } from "./merges/merges.service";
import { MovesService } from "./merges/moves.service";
import { PromotionsController } from "./promotions/promotions.controller";
import { PromotionsService } from "./promotions/promotions.service";

@Module({
  imports: [FamiliesModule],
  controllers: [FilesController, MergesController, PromotionsController],
  providers: [ExportsService, ImportsService, ImportWriter, MergesService, MovesService, PromotionsService],
})
export class UpkeepModule {}
