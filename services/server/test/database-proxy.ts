import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";

/** A loopback TCP proxy in front of PostgreSQL, for simulating outages. */
export function createDatabaseProxy() {
  const sockets = new Set();
  let isDown = false;

  function forward(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  return {
    /** Starts the proxy and returns the URL that reaches `databaseUrl` through it. */
    async start(databaseUrl) {
      const { host, port } = new pg.Client(databaseUrl);
      const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
      const server = createServer((client) => {
        if (isDown) return client.destroy();
        const upstream = connect(target);
        forward(client, upstream);
        forward(upstream, client);
      });
      await once(server.listen(0, "127.0.0.1").unref(), "listening");

      const proxyUrl = new URL(databaseUrl);
      proxyUrl.searchParams.set("host", "127.0.0.1");
      proxyUrl.searchParams.set("port", server.address().port);
      return proxyUrl.href;
    },

    /** Closes every connection and rejects new ones, like a stopped PostgreSQL. */
    startOutage() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },

    endOutage() {
      isDown = false;
    },

    /** Leaves the current connections open but discards their data, like an expired NAT mapping. */
    dropPackets() {
      for (const socket of sockets) socket.unpipe().resume();
    },
  };
}
