import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { PhotosService } from "./photos.service";

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Route("getPhoto")
  get(@Who() caller: MemberCaller, @Given() input: Input<"getPhoto">): Promise<Output<"getPhoto">> {
    return this.photos.get(caller, input);
  }

  @Route("setPhoto")
  async set(@Who() caller: MemberCaller, @Given() input: Input<"setPhoto">): Promise<Output<"setPhoto">> {
    await this.photos.set(caller, input);
    return { photoKey: input.photoKey };
  }

  @Route("removePhoto")
  remove(@Who() caller: MemberCaller, @Given() { photoKey }: Input<"removePhoto">): Promise<void> {
    return this.photos.remove(caller, photoKey);
  }
}
