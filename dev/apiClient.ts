import {
  fillPathParams,
  parseRouteKey,
  type RouteInput,
  type RouteKey,
  type RouteResponse,
} from '../contract/api';

type UntypedInput = {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
};

export type ApiResult = { status: number; headers: Headers; body: unknown };

/** A typed client for scripts and tests. */
export type ApiClient = {
  token: string | undefined;
  /** Resolves with any status. A body that is not JSON is returned as a Buffer. */
  send(routeKey: string, input?: UntypedInput): Promise<ApiResult>;
  /** Resolves with the response body, and rejects unless the status is 200. */
  call<Key extends RouteKey>(routeKey: Key, input?: RouteInput<Key>): Promise<RouteResponse<Key>>;
};

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  async function send(routeKey: string, input: UntypedInput = {}): Promise<ApiResult> {
    const { method, path } = parseRouteKey(routeKey);
    const url = new URL(`/api${fillPathParams(path, input.params)}`, serverUrl);
    for (const [name, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }

    const isUpload = input.body instanceof ArrayBuffer || input.body instanceof Uint8Array;
    const response = await fetch(url, {
      method: method.toUpperCase(),
      redirect: 'manual',
      body: isUpload ? (input.body as ArrayBuffer) : JSON.stringify(input.body),
      headers: {
        'Content-Type': isUpload ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(input.idempotencyKey && { 'Idempotency-Key': input.idempotencyKey }),
      },
    });

    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.startsWith('application/json');
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    token,
    send,
    async call<Key extends RouteKey>(routeKey: Key, input?: RouteInput<Key>) {
      const { status, body } = await send(routeKey, input as UntypedInput);
      if (status !== 200)
        throw new Error(`${routeKey} returned ${status}: ${JSON.stringify(body)}`);
      return body as RouteResponse<Key>;
    },
  };
}
