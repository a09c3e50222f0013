import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import type pg from "pg";
import type { Logger } from "pino";
import { loadWordVectors, type WordVectors } from "./analysis/answering/word-vectors.ts";
import { createDocumentParser } from "./analysis/parsing/document-parser.ts";
import type { DocumentParser } from "./analysis/parsing/parsing.types.ts";
import type { Config } from "./config.ts";
import { createDatabase, createPool, type Database } from "./db/database.ts";
import { createRateLimiter, type RateLimiter } from "./http/rate-limiter.ts";
import { createMailer, type Mailer } from "./mail/mailer.ts";
import { generateSignInCode } from "./modules/auth/tokens.ts";
import {
  createPolicyIndexCache,
  type PolicyIndexCache,
} from "./modules/questions/policy-index-cache.ts";
import type { ReceiptVerifier } from "./modules/subscriptions/receipt-verifier.ts";
import { createFileStorage, type FileStorage } from "./storage/file-storage.ts";

const GOOGLE_KEY_SET_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  storage: FileStorage;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  parser: DocumentParser;
  wordVectors: WordVectors;
  policyIndexCache: PolicyIndexCache;
  getGoogleKey: JWTVerifyGetKey;
  generateSignInCode: (email: string) => string;
  /** Null until a store adapter exists, so the server accepts no receipt. */
  receiptVerifier: ReceiptVerifier | null;
}

export async function createDependencies(config: Config, logger: Logger): Promise<Dependencies> {
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    pool,
    db: createDatabase(pool),
    storage: await createFileStorage(config.storageDirectory, logger),
    mailer: createMailer(config),
    rateLimiter: createRateLimiter(pool, config.authSecret),
    parser: createDocumentParser(),
    wordVectors: await loadWordVectors(),
    policyIndexCache: createPolicyIndexCache(),
    getGoogleKey: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
    generateSignInCode,
    receiptVerifier: null,
  };
}

export async function closeDependencies({ parser, pool }: Dependencies): Promise<void> {
  await parser.close();
  await pool.end();
}
