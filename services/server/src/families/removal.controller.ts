import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { ArchiveService } from "./archive.service";
import { DeletionService } from "./deletion.service";

@Controller()
export class RemovalController {
  constructor(
    private readonly archive: ArchiveService,
    private readonly deletion: DeletionService,
  ) {}

  @Route("archiveFamily")
  archiveFamily(@Who() caller: MemberCaller, @Given() input: Input<"archiveFamily">): Promise<void> {
    return this.archive.family(caller, input);
  }

  @Route("archivePerson")
  archivePerson(@Who() caller: MemberCaller, @Given() input: Input<"archivePerson">): Promise<void> {
    return this.archive.person(caller, input);
  }

  @Route("previewDeletion")
  preview(
    @Who() caller: MemberCaller,
    @Given() input: Input<"previewDeletion">,
  ): Promise<Output<"previewDeletion">> {
    return this.deletion.preview(caller, input);
  }

  @Route("deleteFamily")
  deleteFamily(@Who() caller: MemberCaller, @Given() input: Input<"deleteFamily">): Promise<void> {
    return this.deletion.family(caller, input);
  }

  @Route("deletePerson")
  deletePerson(@Who() caller: MemberCaller, @Given() { id }: Input<"deletePerson">): Promise<void> {
    return this.deletion.person(caller, id);
  }
}
