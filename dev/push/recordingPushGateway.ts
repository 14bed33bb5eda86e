import cors from 'cors';
import express from 'express';
import { once } from 'node:events';

import type { PushGateway } from '../../contract/notifications';

export type PushMessage = { userId: string; title: string; body: string };

/** The server's half of local push: records messages in a list, which it serves over HTTP. */
export async function startRecordingPushGateway(host: string, port: number): Promise<PushGateway> {
  const messages: PushMessage[] = [];
  const registeredUserIds = new Set<string>();

  const gateway: PushGateway = {
    register: async (userId) => void registeredUserIds.add(userId),
    send: async (userId, title, body) => {
      if (registeredUserIds.has(userId)) messages.push({ userId, title, body });
    },
  };

  const app = express().use(cors());
  app.post('/devices/:userId', async (request, response) => {
    await gateway.register(request.params.userId);
    response.json({ messageCount: messages.length });
  });
  app.get('/messages', (request, response) => {
    response.json(messages.slice(Number(request.query.offset ?? 0)));
  });
  await once(app.listen(port, host), 'listening');
  return gateway;
}
