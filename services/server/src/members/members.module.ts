import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { FamiliesModule } from "../families/families.module";
import { AccountsService } from "./accounts.service";
import { MembersController } from "./members.controller";
import { MembersService } from "./members.service";

@Module({
  imports: [AuthModule, FamiliesModule],
  controllers: [MembersController],
  providers: [MembersService, AccountsService],
})
export class MembersModule {}
