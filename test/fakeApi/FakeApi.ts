import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { paths } from '@/types/api.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A method and a path of openapi.json, such as 'GET /events/{id}'. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object ? `${Uppercase<M>} ${Path}` : never;
  }[Method];
}[keyof paths];

type ResponsesOf<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method] extends { responses: infer Responses }
    ? Responses[Exclude<keyof Responses, 'default'>]
    : never
  : never;

type BodyOf<R extends Route> =
  ResponsesOf<R> extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type FixedResponses = { [R in Route]?: BodyOf<R> };

interface RecordedRequest {
  route: Route;
  url: string;
  headers: IncomingMessage['headers'];
  bodyText: string;
}

type Behavior = (response: ServerResponse) => void;

/** An HTTP server that serves fixed JSON, and can be told to delay, fail or refuse a route. */
export class FakeApi {
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  /** `down` drops each connection, and `hanging` never answers. */
  availability: 'up' | 'down' | 'hanging' = 'up';

  private readonly requests: RecordedRequest[] = [];
  private readonly behaviors = new Map<Route, Behavior>();
  private readonly gates = new Map<Route, Promise<void>>();
  private readonly server = createServer((request, response) => {
    // A client that disconnects mid-request makes the read reject.
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  constructor(responses: FixedResponses) {
    for (const [route, body] of Object.entries(responses))
      this.respond(route as Route, body as never);
  }

  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  respond<R extends Route>(route: R, body: BodyOf<R>): void {
    this.behaviors.set(route, (response) => this.send(response, body ? 200 : 204, body));
  }

  refuse(route: Route, status: number, code: string, detail = ''): void {
    const problem = { title: 'Error', status, code, detail };
    this.behaviors.set(route, (response) => this.send(response, status, problem));
  }

  fail(route: Route): void {
    this.refuse(route, 500, 'server_error');
  }

  /** The request arrives, and its response is lost. */
  dropResponse(route: Route): void {
    this.behaviors.set(route, (response) => response.destroy());
  }

  /** Holds the route's responses until the returned function is called. */
  delay(route: Route): () => void {
    let release = (): void => {};
    this.gates.set(route, new Promise((resolve) => (release = resolve)));
    return release;
  }

  getRequests(route?: Route): RecordedRequest[] {
    return this.requests.filter((request) => !route || request.route === route);
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (this.availability === 'hanging') return;
    if (this.availability === 'down') return void response.destroy();

    const { method, url = '', headers } = request;
    const route = this.findRoute(`${method} ${url.split('?')[0]}`);
    const behavior = route && this.behaviors.get(route);
    if (!behavior) return this.send(response, 404, { status: 404, code: 'not_found' });

    this.requests.push({ route, url, headers, bodyText: await text(request) });
    await this.gates.get(route);
    behavior(response);
  }

  private findRoute(requestLine: string): Route | undefined {
    const routes = [...this.behaviors.keys()];
    return (
      routes.find((route) => route === requestLine) ??
      routes.find((route) => new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(requestLine))
    );
  }

  private send(response: ServerResponse, status: number, body?: unknown): void {
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'Cache-Control': 'private, no-store',
      'Server-Time': Date.now() + this.clockOffsetMs,
    });
    response.end(JSON.stringify(body));
  }
}
