import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { TextLogService } from "./text-log.service";
import { TextTemplatesService } from "./text-templates.service";

@Controller()
export class TextingController {
  constructor(
    private readonly texts: TextLogService,
    private readonly templates: TextTemplatesService,
  ) {}

  @Route("listTexts")
  listTexts(@Who() caller: MemberCaller, @Given() input: Input<"listTexts">): Promise<Output<"listTexts">> {
    return this.texts.list(caller, input);
  }

  @Route("listLastTexts")
  listLastTexts(@Who() caller: MemberCaller): Promise<Output<"listLastTexts">> {
    return this.texts.latest(caller);
  }

  @Route("logText")
  logText(@Who() caller: MemberCaller, @Given() input: Input<"logText">): Promise<void> {
    return this.texts.log(caller, input);
  }

  @Route("listTextTemplates")
  listTextTemplates(@Who() caller: MemberCaller): Promise<Output<"listTextTemplates">> {
    return this.templates.list(caller);
  }

  @Route("saveTextTemplate")
  saveTextTemplate(@Who() caller: MemberCaller, @Given() input: Input<"saveTextTemplate">): Promise<void> {
    return this.templates.save(caller, input);
  }

  @Route("removeTextTemplate")
  removeTextTemplate(
    @Who() caller: MemberCaller,
    @Given() input: Input<"removeTextTemplate">,
  ): Promise<void> {
    return this.templates.remove(caller, input);
  }
}
