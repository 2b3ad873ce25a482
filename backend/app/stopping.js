const SWEEP_MS = 100;

/**
 * Gives a function that closes the app once its requests are answered. Node alone would wait for
 * ever on a connection that a browser opened ahead of need, and long on one that fell idle meanwhile.
 */
export function closerFor(app) {
  const connections = new Set();
  app.server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  function sweep() {
    app.server.closeIdleConnections();
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
  }
  return () => {
    const timer = setInterval(sweep, SWEEP_MS);
    return app.close().finally(() => clearInterval(timer));
  };
}
