import {
  apiPrefix,
  deviceTimeHeader,
  download,
  livePath,
  problem,
  requestOf,
  specOf,
  type Call,
  type LiveMessage,
} from "@lambkin/contract";
import { Refused, Unreachable } from "./failures";
import type { Transport } from "./transport";

/** Anything but the answer that the route promises came from a wifi login page or a proxy, not from us. */
async function answerOf({ route }: Call, response: Response): Promise<unknown> {
  const { output } = specOf(route);
  const contentType = response.headers.get("content-type") ?? "";
  if (!response.ok) throw new Refused(route, problem.parse(await response.json()));
  if (!output && response.status === 204) return undefined;
  if (output === download && !contentType.startsWith("text/")) {
    return { contentType, bytes: new Uint8Array(await response.arrayBuffer()) };
  }
  if (!output) throw new Unreachable(route);
  return output.parse(await response.json());
}

export function httpTransport(serverUrl: string): Transport {
  return {
    async send(call, timeoutMs) {
      const { path, ...request } = requestOf(call);
      request.headers[deviceTimeHeader] = new Date().toISOString();
      try {
        const signal = AbortSignal.timeout(timeoutMs);
        return await answerOf(call, await fetch(serverUrl + path, { ...request, signal } as RequestInit));
      } catch (error) {
        throw error instanceof Refused ? error : new Unreachable(call.route);
      }
    },

    listen(token, { onMessage, onClose }) {
      const socket = new WebSocket(serverUrl.replace(/^http/, "ws") + apiPrefix + livePath);
      socket.onopen = () => socket.send(token);
      socket.onmessage = ({ data }) => onMessage(JSON.parse(data as string) as LiveMessage);
      socket.onclose = onClose;
      return () => {
        socket.onclose = socket.onmessage = null;
        socket.close();
      };
    },

    locate(call) {
      const { path, headers } = requestOf(call);
      return { uri: serverUrl + path, headers };
    },
  };
}
