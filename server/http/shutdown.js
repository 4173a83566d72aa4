// The app gives up on a request after this long.
const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/**
 * Makes `app.close()` end each connection as soon as it has no request to finish. Node ends only those that are idle at
 * that moment, and would wait over a minute for the rest, or for ever for one that never sent a request.
 */
export function closeConnectionsOnShutdown(app) {
  const sockets = new Set();
  app.server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });

  let timer;
  app.addHook("preClose", async () => {
    const deadline = Date.now() + GRACE_MS;
    timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
    }, SWEEP_MS);
  });
  app.addHook("onClose", async () => clearInterval(timer));
}
