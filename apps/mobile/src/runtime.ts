// An entry imports this first, before any schema is built.
import { z } from "zod";

// The web app's content security policy forbids compiling code on the fly.
z.config({ jitless: true });
