import { once } from "node:events";
import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { pipeline, Transform } from "node:stream";
import { Client } from "pg";

/** Forwards a loopback port to `target`, so that a test can cause an outage without touching the real service. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let forwarding = Promise.resolve();
  const createStallableStream = () =>
    new Transform({
      transform: (chunk, _encoding, callback) => void forwarding.then(() => callback(null, chunk)),
    });
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, createStallableStream(), connect(target).setNoDelay(), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();

  return {
    port,
    /** Drops every connection and refuses new ones. */
    async stop() {
      const closed = once(server.close(), "close");
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    /** Keeps connections open but forwards no request, until the returned function is called. */
    stall() {
      let resume: () => void;
      forwarding = new Promise((resolve) => (resume = resolve));
      return () => resume();
    },
    restart: () => once(server.listen(port, "127.0.0.1"), "listening"),
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = new URLSearchParams({ user, password: password ?? "" });
  return { ...proxy, url: `postgres://127.0.0.1:${proxy.port}/${database}?${credentials}` };
}
