// What an entry point other than main.ts needs.
export { Sessions } from "./auth/sessions";
export { createServer } from "./create-server";
export { Database } from "./database/database";
export { Mailer, type Mail } from "./mail/mailer";
export { PushRelay, type Push, type PushFailure } from "./push/push-relay";
