import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants";
import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { computeKeyedHash } from "../modules/auth/tokens.ts";
import { ApiError } from "./api-error.ts";

// Limits per IP address are generous, because a mobile carrier puts many users behind one address.
const RATE_LIMITS = {
  signInMailPerEmail: { points: 5, duration: 15 * secondsInMinute },
  dailySignInMailPerEmail: { points: 30, duration: secondsInDay },
  signInMailPerIp: { points: 100, duration: secondsInHour },
  signInAttemptPerIp: { points: 300, duration: secondsInHour },
  uploadAttemptPerUser: { points: 200, duration: secondsInHour },
  invitePerUser: { points: 30, duration: secondsInDay },
  joinAttemptPerUser: { points: 10, duration: secondsInHour },
  joinAttemptPerIp: { points: 200, duration: secondsInHour },
  exportPerUser: { points: 10, duration: secondsInHour },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use by `subject`, and throws `rate_limited` when it exceeds the limit. */
  consume(limitName: RateLimitName, subject: string | undefined): Promise<void>;
  /** Undoes one `consume`. */
  refund(limitName: RateLimitName, subject: string): Promise<void>;
  deleteCounters(subject: string): Promise<void>;
}

/** Counters are keyed by a hash of their subject, which keeps e-mail and IP addresses out of the table. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  function createLimiter(limitName: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...RATE_LIMITS[limitName],
      keyPrefix: limitName,
      storeClient: pool,
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async consume(limitName, subject = "unknown") {
      try {
        await createLimiter(limitName).consume(computeKeyedHash(secret, subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError("rate_limited", `limit ${limitName} resets in ${error.msBeforeNext} ms`);
      }
    },

    async refund(limitName, subject) {
      await createLimiter(limitName).reward(computeKeyedHash(secret, subject));
    },

    async deleteCounters(subject) {
      // Object.keys widens the key type to string.
      for (const limitName of Object.keys(RATE_LIMITS) as RateLimitName[]) {
        await createLimiter(limitName).delete(computeKeyedHash(secret, subject));
      }
    },
  };
}
