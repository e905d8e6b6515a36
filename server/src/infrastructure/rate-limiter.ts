import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import type { Database } from '../db/client.js';
import { rateLimits } from '../db/schema/index.js';
import { RateLimitError } from '../http/errors.js';
import { hashSha256 } from './hash.js';

const QUARTER_HOUR_SEC = 15 * 60;
const HOUR_SEC = 60 * 60;

/** A counter per key. Keys are stored as hashes, because they contain e-mail and IP addresses. */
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
  async consume(key: string): Promise<void> {
    try {
      await this.counters.consume(hashSha256(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new RateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  async reset(key: string): Promise<void> {
    await this.counters.delete(hashSha256(key));
  }
}

export interface RateLimiters {
  /** Per client address. */
  authRequests: RateLimiter;
  /** Per e-mail address and client address. */
  failedLogins: RateLimiter;
  /** Per e-mail address. */
  signInLinks: RateLimiter;
  /** Analyses and guide regenerations, per userId. */
  modelRequests: RateLimiter;
}

export function createRateLimiters(db: Database, config: Config): RateLimiters {
  return {
    authRequests: new RateLimiter(db, 'auth', config.AUTH_REQUEST_LIMIT, QUARTER_HOUR_SEC),
    failedLogins: new RateLimiter(db, 'login', 10, QUARTER_HOUR_SEC),
    signInLinks: new RateLimiter(db, 'link', 5, HOUR_SEC),
    modelRequests: new RateLimiter(db, 'model', 120, HOUR_SEC),
  };
}
