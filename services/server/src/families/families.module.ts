import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { DirectoryModule } from "./directory.module";
import { FamiliesController } from "./families.controller";
import { FamiliesService } from "./families.service";
import { PeopleController } from "./people.controller";
import { PeopleService } from "./people.service";
import { PickupsService } from "./pickups.service";
import { PortalLinks } from "./portal-links";

@Module({
  imports: [AuthModule, DirectoryModule],
  controllers: [FamiliesController, PeopleController],
  providers: [FamiliesService, PeopleService, PickupsService, PortalLinks],
  exports: [DirectoryModule, FamiliesService, PeopleService, PortalLinks],
})
export class FamiliesModule {}
