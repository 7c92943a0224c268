import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy in front of a stand-in or the test database, which can lose responses or all connections. */
export class FaultProxy {
  /** `silent` forwards requests and discards responses, and `down` resets new connections. */
  mode: 'forwarding' | 'silent' | 'down' = 'forwarding';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forward(socket));
  private readonly targetUrl: URL;

  constructor(targetUrl: string) {
    this.targetUrl = new URL(targetUrl);
  }

  /** Returns the target URL with the proxy's address. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  dropConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  private forward(client: Socket): void {
    if (this.mode === 'down') return void client.resetAndDestroy();
    const { hostname: host, port } = this.targetUrl;
    const upstream = connect({ host, port: Number(port || DEFAULT_POSTGRES_PORT), noDelay: true });
    client.pipe(upstream);
    upstream.on('data', (data) => this.mode !== 'silent' && client.write(data));
    this.sockets.add(client);
    const closeBoth = () => {
      this.sockets.delete(client);
      client.end();
      upstream.destroy();
    };
    for (const socket of [client, upstream]) socket.on('error', closeBoth).on('close', closeBoth);
  }
}
