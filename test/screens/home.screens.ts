import { logins, shoot } from "../support/shoot";

shoot("home", ({ open }) => open(logins.admin));
