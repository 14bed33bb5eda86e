import type { Response } from 'express';

/** Sends serialized JSON. Unlike `response.json`, it computes no ETag for a no-store response. */
export function sendJson(response: Response, json: string | Buffer): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}
