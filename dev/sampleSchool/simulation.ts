import moment from 'moment';

import { createApiClient, type ApiClient } from '../apiClient';
import type { LocalIssuer } from '../issuer/startLocalIssuer';
import { createSeededRandom } from '../seededRandom';
import { createLogin } from './people';

export type SampleUser = ApiClient & { id: string };
export type SampleClass = {
  classId: string;
  code: string;
  teacherName: string;
  studentNames: string[];
};

/** Drives the real API as the sample people, on a clock that can be set to past days. */
export class Simulation {
  readonly random = createSeededRandom(2027);
  time = new Date();
  serverUrl = '';
  private readonly users = new Map<string, SampleUser>();

  constructor(private readonly issuer: LocalIssuer) {}

  setMinutesAgo(minutes: number): void {
    this.time = moment().subtract(minutes, 'minutes').toDate();
  }

  setDaysAgo(days: number): void {
    this.setMinutesAgo(days * 24 * 60);
  }

  async signIn(names: readonly string[], age: number): Promise<void> {
    const signInOne = async (name: string): Promise<void> => {
      const body = { idToken: await this.issuer.createIdToken(createLogin(name)) };
      const { token } = await createApiClient(this.serverUrl).call('POST /auth/google', { body });
      const client = createApiClient(this.serverUrl, token);
      await client.call('POST /auth/birth-year', {
        body: { birthYear: this.time.getFullYear() - age },
      });
      this.users.set(name, { ...client, id: (await client.call('GET /me')).user.id });
    };
    await Promise.all(names.map(signInOne));
  }

  getUser(name: string): SampleUser {
    const user = this.users.get(name);
    if (!user) throw new Error(`Sample user "${name}" has not signed in.`);
    return user;
  }
}

export function formatRelativeDate(dayOffset: number): string {
  return moment().add(dayOffset, 'days').format('YYYY-MM-DD');
}
