import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { TextLogService } from "./text-log.service";
import { TextTemplatesService } from "./text-templates.service";
import { TextingController } from "./texting.controller";

@Module({
  imports: [DirectoryModule],
  controllers: [TextingController],
  providers: [TextLogService, TextTemplatesService],
})
export class TextingModule {}
