import axios from 'axios';

import type { PushGateway } from '../../contract/notifications';
import { showToast } from '../../src/stores/noticeStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import type { PushMessage } from './recordingPushGateway';

const POLL_INTERVAL_MS = 1500;

/** The app's half of local push: polls the recorded list and shows new messages as banners. */
export function createBannerPushGateway(baseURL: string): PushGateway {
  const client = axios.create({ baseURL });
  let registrationCount = 0;

  const send: PushGateway['send'] = async (_userId, title, body) =>
    showToast({ tone: 'link', message: title, detail: body });

  async function pollMessages(userId: string, initialOffset: number): Promise<void> {
    const registration = ++registrationCount;
    const { token } = useSessionStore.getState();
    let offset = initialOffset;

    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      const response = await client
        .get<PushMessage[]>('/messages', { params: { offset } })
        .catch(() => null);
      if (registration !== registrationCount || token !== useSessionStore.getState().token) return;

      for (const message of response?.data ?? []) {
        offset += 1;
        if (message.userId === userId) await send(userId, message.title, message.body);
      }
    }
  }

  return {
    send,
    register: async (userId) => {
      const { data } = await client.post<{ messageCount: number }>(`/devices/${userId}`);
      void pollMessages(userId, data.messageCount);
    },
  };
}
