import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { MinistriesService } from "./ministries.service";
import { SetupController } from "./setup.controller";
import { SetupService } from "./setup.service";

@Module({
  imports: [AuthModule],
  controllers: [SetupController],
  providers: [MinistriesService, SetupService],
  exports: [SetupService],
})
export class SetupModule {}
