import { readdirSync } from "node:fs";
import { Refused, Unreachable, type Transport } from "@lambkin/api";
import {
  complaintsOf,
  mayCall,
  nowhere,
  problemStatuses,
  requestOf,
  routes,
  specOf,
} from "@lambkin/contract";
import { mapValues } from "es-toolkit";
import { refuse, type Handlers } from "./handlers";
import { callerOf, openSession } from "./sessions";

const handlers: Handlers = Object.assign(
  {},
  ...readdirSync(`${__dirname}/routes`).map((file) => require(`./routes/${file}`).default),
);

/** Honours the route table for one ministry, on plain maps. Its rules are those of the domain package. */
export function memoryServer() {
  const db = new Proxy({}, { get: (tables, name) => (tables[name] ??= new Map()) });
  const listeners = new Set();

  function answer({ route, input = {}, token }) {
    const [spec, caller, [ministry]] = [specOf(route), callerOf(db, token), db.ministries.values()];
    if (!mayCall(spec, caller?.grants ?? []))
      refuse(caller ? "forbidden" : "signed_out", "You don't have permission.");
    const checked = spec.input(ministry ?? nowhere).safeParse(input);
    if (!checked.success)
      refuse("invalid", complaintsOf(checked.error).detail, complaintsOf(checked.error).fields);

    const output = handlers[route](checked.data, { db, ministry, caller, now: new Date().toISOString() });
    if (spec.method !== "GET")
      listeners.forEach((it) => it.onMessage({ type: "change", topics: spec.topics }));
    return spec.output?.parse(output);
  }

  const transport: Transport = {
    async send(call) {
      if (server.offline) throw new Unreachable(call.route);
      try {
        return answer(call);
      } catch (error) {
        if (!error.refusal)
          throw new Error(`The in-memory server failed on ${call.route}: ${error.stack}`, { cause: error });
        throw new Refused(call.route, { ...error.refusal, status: problemStatuses[error.refusal.code] });
      }
    },
    listen(_token, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    locate: (call) => ({ uri: `memory:${requestOf(call).path}`, headers: {} }),
  };

  const server = {
    db,
    transport,
    offline: false,
    /** The names of the routes that it answers. */
    answers: Object.keys(handlers),
    /** Each route as a method, for the holder of a token. It works while the app is offline. */
    clientFor: (token) => ({
      token,
      ...mapValues(routes, (_spec, route) => async (input) => answer({ route, input, token })),
    }),
    signIn: (email) => server.clientFor(openSession(db, email)),
  };
  return server;
}
