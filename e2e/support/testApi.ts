import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type APIRequestContext } from '@playwright/test';
import type { AuthResponse, Bike, BikeInput, Scan } from '@/types/api';

const DAY_MS = 86_400_000;

export type Account = AuthResponse & { password: string };

interface ModelReply {
  scenario: string;
  wearScore?: number;
  delayMs?: number;
}

type ScanOptions = Partial<ModelReply> & {
  component?: string;
  wheelPosition?: string;
  createdAt?: string;
  note?: string;
  /** A file in server/dev/sample-sounds, without its extension. Makes it an audio scan. */
  sound?: string;
  noiseCondition?: string;
};

export function getDateDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** A new purchase that ends in 30 days. */
export function createReceipt(): string {
  return `fake-receipt|${randomUUID()}|${getDateDaysAgo(-30)}`;
}

/** Sets up a test's data through the real API. */
export class TestApi {
  constructor(
    private readonly request: APIRequestContext,
    readonly url: string,
  ) {}

  async send(account: Account | null, method: string, path: string, options = {}) {
    const headers = account ? { Authorization: `Bearer ${account.token}` } : undefined;
    const response = await this.request.fetch(this.url + path, { method, headers, ...options });
    await expect(response).toBeOK();
    const body = await response.text();
    return body ? JSON.parse(body) : undefined;
  }

  async setModelReply(reply: ModelReply) {
    await this.send(null, 'PUT', '/dev/model', { data: reply });
  }

  async createAccount(email = `rider-${randomUUID().slice(0, 8)}@example.com`): Promise<Account> {
    const password = randomUUID();
    return {
      ...(await this.send(null, 'POST', '/auth/signup', { data: { email, password } })),
      password,
    };
  }

  async createProAccount(): Promise<Account> {
    const account = await this.createAccount();
    const receipt = createReceipt();
    const user = await this.send(account, 'POST', '/subscription', { data: { receipt } });
    return { ...account, user };
  }

  /** The seeded Pro account, which has two bikes and a year of history. Tests must not change it. */
  async logInSeededAccount(): Promise<Account> {
    const accounts = await this.send(null, 'GET', '/dev/accounts');
    const { email, password } = accounts.find(({ label }: { label: string }) => /pro/i.test(label));
    return {
      ...(await this.send(null, 'POST', '/auth/login', { data: { email, password } })),
      password,
    };
  }

  createBike(account: Account, input: Partial<BikeInput> = {}): Promise<Bike> {
    const data = {
      nickname: 'Commuter',
      make: 'Tern',
      model: 'GSD',
      motorPosition: 'mid',
      ...input,
    };
    return this.send(account, 'POST', '/bikes', { data });
  }

  async fetchSamplePhoto(component: string) {
    const response = await this.request.get(`${this.url}/dev/sample-photos/${component}`);
    return { name: `${component}.jpg`, mimeType: 'image/jpeg', buffer: await response.body() };
  }

  /** Resolves when the scan has failed or has its guide. Leaves the fake model on that reply. */
  async createScan(account: Account, bike: Bike, options: ScanOptions = {}): Promise<Scan> {
    const {
      scenario = 'watch',
      wearScore,
      delayMs = 0,
      sound,
      component = 'chain',
      ...fields
    } = options;
    await this.setModelReply({ scenario, wearScore, delayMs });

    const media = sound
      ? {
          name: 'sound.m4a',
          mimeType: 'audio/mp4',
          buffer: await readFile(`server/dev/sample-sounds/${sound}.m4a`),
        }
      : await this.fetchSamplePhoto(component);
    let scan: Scan = await this.send(account, 'POST', '/scans', {
      multipart: {
        id: randomUUID(),
        bikeId: bike.id,
        kind: sound ? 'audio' : 'photo',
        component,
        createdAt: new Date().toISOString(),
        ...fields,
        media,
      },
    });

    await expect(async () => {
      scan = await this.send(account, 'GET', `/scans/${scan.id}`);
      expect(scan.status === 'failed' || scan.guide !== null).toBe(true);
    }).toPass({ intervals: [50], timeout: 30_000 });
    return scan;
  }
}
