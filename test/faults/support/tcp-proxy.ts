import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Forwards connections to `targetUrl`, and simulates that service's outage without stopping it. */
export async function startTcpProxy(targetUrl, defaultPort = undefined) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let outageTrigger = null;
  let isDown = false;

  function startOutage() {
    isDown = true;
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (isDown) {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    const closeBoth = () => [client, upstream].forEach((socket) => socket.destroy());
    sockets.add(client);
    client.on("data", (bytes) =>
      outageTrigger && bytes.includes(outageTrigger) ? startOutage() : upstream.write(bytes),
    );
    upstream.pipe(client);
    [client, upstream].forEach((socket) => socket.setNoDelay().on("error", closeBoth).on("close", closeBoth));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    /** The outage starts when a client sends `text`, which the target never receives. */
    startOutageOn(text) {
      outageTrigger = text;
    },
    endOutage() {
      outageTrigger = null;
      isDown = false;
    },
    close() {
      startOutage();
      server.close();
    },
  };
}
