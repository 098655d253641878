import type { Input, Output } from "@lambkin/contract";
import { Controller, StreamableFile } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { ExportsService } from "./exports/exports.service";
import { ImportsService } from "./imports/imports.service";

@Controller()
export class FilesController {
  constructor(
    private readonly imports: ImportsService,
    private readonly exports: ExportsService,
  ) {}

  @Route("importPeople")
  import(@Who() caller: MemberCaller, @Given() file: Input<"importPeople">): Promise<Output<"importPeople">> {
    return this.imports.run(caller, file);
  }

  @Route("exportEverything")
  export(@Who() caller: MemberCaller, @Given() input: Input<"exportEverything">): StreamableFile {
    return new StreamableFile(this.exports.zip(caller, input), { type: "application/zip" });
  }
}
