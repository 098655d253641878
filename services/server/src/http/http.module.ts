import { limits } from "@lambkin/domain";
import { Module } from "@nestjs/common";
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR } from "@nestjs/core";
import { minutes, ThrottlerModule } from "@nestjs/throttler";
import { AuthModule } from "../auth/auth.module";
import { AccessGuard } from "./access.guard";
import { ProblemFilter } from "./problem.filter";
import { Replays } from "./replays";
import { RouteInterceptor } from "./route.interceptor";
import { ServiceController } from "./service.controller";

@Module({
  imports: [
    AuthModule,
    ThrottlerModule.forRoot({
      throttlers: [{ limit: limits.signInCallsPerAddress, ttl: minutes(10) }],
      // The throttled routes share one count for each address.
      generateKey: (_context, address) => address,
    }),
  ],
  controllers: [ServiceController],
  providers: [
    Replays,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: RouteInterceptor },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
})
export class HttpModule {}
