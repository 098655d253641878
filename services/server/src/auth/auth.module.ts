import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { AuthController } from "./auth.controller";
import { Callers } from "./callers";
import { Sessions } from "./sessions";
import { SignInService } from "./sign-in.service";

@Module({
  imports: [DirectoryModule],
  controllers: [AuthController],
  providers: [Callers, Sessions, SignInService],
  exports: [Callers, Sessions],
})
export class AuthModule {}
