import axios, { type AxiosResponse } from 'axios';

import {
  fillPathParams,
  parseRouteKey,
  type RouteInput,
  type RouteKey,
  type RouteResponse,
} from '../../contract/api';
import type { ErrorBody } from '../../contract/common';
import { getServerUrl } from '../device/serverUrl';
import { setOnline } from '../stores/connectionStore';
import { endSession, useSessionStore } from '../stores/sessionStore';

const DEFAULT_TIMEOUT_MS = 15_000;
/** For uploads, and for calls that wait on the school's classroom or spreadsheet service. */
export const LONG_TIMEOUT_MS = 120_000;

/** Every failed request. `status` is null when the server did not answer. */
export class RequestError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

type TransportOptions = {
  timeoutMs?: number;
  responseType?: 'arraybuffer';
  onHeaders?: (headers: AxiosResponse['headers']) => void;
};

export const httpClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS, validateStatus: null });

export async function sendRequest<Key extends RouteKey>(
  routeKey: Key,
  input?: RouteInput<Key>,
  { timeoutMs, responseType, onHeaders }: TransportOptions = {},
): Promise<RouteResponse<Key>> {
  const { token } = useSessionStore.getState();
  const { method, path } = parseRouteKey(routeKey);

  const response = await httpClient
    .request({
      method,
      url: `${getServerUrl()}/api${fillPathParams(path, input?.params)}`,
      params: input?.query,
      data: input?.body,
      timeout: timeoutMs,
      responseType,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': input?.idempotencyKey,
        'Content-Type': input?.body instanceof ArrayBuffer ? 'application/octet-stream' : undefined,
      },
    })
    .catch(() => null);

  // A late response to the previous user must not reach the next one's cache.
  if (token !== useSessionStore.getState().token) {
    throw new RequestError(null, 'session_changed', 'You have signed out.');
  }
  if (response && response.status < 300) {
    setOnline(true);
    onHeaders?.(response.headers);
    return response.data as RouteResponse<Key>;
  }

  const error = createRequestError(response);
  setOnline(error.status !== null);
  if (error.status === 401 && token) endSession('Your session has ended. Sign in again.');
  throw error;
}

function createRequestError(response: AxiosResponse | null): RequestError {
  // An error that is not JSON came from a proxy, not from the server.
  if (!response || !String(response.headers['content-type']).includes('json')) {
    return new RequestError(null, 'no_response', "Upnod didn't answer. Check your connection.");
  }
  const { code, message }: ErrorBody =
    response.data instanceof ArrayBuffer
      ? JSON.parse(new TextDecoder().decode(response.data))
      : response.data;
  return new RequestError(response.status, code, message);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}
