import { getTableName, inArray, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import type { Database, Queryable } from '../db/client.js';
import { rateLimits } from '../db/schema/index.js';
import { RateLimitError } from '../http/errors.js';
import { hashSha256 } from './hash.js';

const QUARTER_HOUR_SEC = 15 * 60;
const HOUR_SEC = 60 * 60;

/** Each part is hashed, because parts are e-mail and IP addresses. The first is the key's owner. */
function createKey(keyParts: string[]): string {
  return keyParts.map(hashSha256).join(':');
}

/** A counter per key, stored as `<name>:<key>`. */
class RateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(db: Database, name: string, limit: number, windowSec: number) {
    this.counters = new RateLimiterPostgres({
      storeClient: db.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: name,
      points: limit,
      duration: windowSec,
    });
  }

  /** Counts one request, and throws RateLimitError when that exceeds the limit. */
  async consume(...keyParts: string[]): Promise<void> {
    try {
      await this.counters.consume(createKey(keyParts));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new RateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  /** Undoes one consume(). */
  async refund(...keyParts: string[]): Promise<void> {
    await this.counters.reward(createKey(keyParts));
  }

  async reset(...keyParts: string[]): Promise<void> {
    await this.counters.delete(createKey(keyParts));
  }
}

export interface RateLimiters {
  /** Per client address. */
  authRequests: RateLimiter;
  /** Per e-mail address and client address. */
  failedLogins: RateLimiter;
  /** Per userId. */
  failedPasswordChanges: RateLimiter;
  /** Per e-mail address. */
  signInLinks: RateLimiter;
  /** Analyses and guide regenerations, per userId. */
  modelRequests: RateLimiter;
}

export function createRateLimiters(db: Database, config: Config): RateLimiters {
  return {
    authRequests: new RateLimiter(db, 'auth', config.AUTH_REQUEST_LIMIT, QUARTER_HOUR_SEC),
    failedLogins: new RateLimiter(db, 'login', 10, QUARTER_HOUR_SEC),
    failedPasswordChanges: new RateLimiter(db, 'password', 10, QUARTER_HOUR_SEC),
    signInLinks: new RateLimiter(db, 'link', 5, HOUR_SEC),
    modelRequests: new RateLimiter(db, 'model', 120, HOUR_SEC),
  };
}

/** Deletes the counters, of every limiter, whose first key part is one of `owners`. */
export async function deleteRateLimits(db: Queryable, owners: string[]): Promise<void> {
  await db
    .delete(rateLimits)
    .where(inArray(sql`split_part(${rateLimits.key}, ':', 2)`, owners.map(hashSha256)));
}
