// An entry imports this first, before any schema is built or any date is read.
import "./time-zones";
import { z } from "zod";

// The web app's content security policy forbids compiling code on the fly.
z.config({ jitless: true });
