import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { DirectoryModule } from "../families/directory.module";
import { MinistriesController } from "./ministries.controller";
import { MinistriesService } from "./ministries.service";
import { RemovalsController } from "./removals.controller";
import { RemovalsService } from "./removals.service";
import { SetupController } from "./setup.controller";
import { SetupService } from "./setup.service";

@Module({
  imports: [AuthModule, DirectoryModule],
  controllers: [MinistriesController, SetupController, RemovalsController],
  providers: [MinistriesService, SetupService, RemovalsService],
  exports: [SetupService],
})
export class SetupModule {}
