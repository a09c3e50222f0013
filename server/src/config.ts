import path from "node:path";
import { z } from "zod";

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 12;

export interface Config {
  port: number;
  /** The origin that links in mail and invites point to. */
  publicUrl: string;
  databaseUrl: string;
  storageDirectory: string;
  /** Signs tokens and keys the hashes of codes and tokens. */
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  /** The accepted audiences of Google ID tokens. Empty turns Google sign-in off. */
  googleClientIds: string[];
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  logLevel: string;
}

export const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: "must be an https:// URL" }),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  STORAGE_DIRECTORY: z.string().refine(path.isAbsolute, "must be an absolute path"),
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH)
    .refine(
      (secret) => new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      "must be random, such as the output of `openssl rand -base64 32`",
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.email(),
  GOOGLE_CLIENT_IDS: z
    .string()
    .default("")
    .transform((list) =>
      list
        .split(",")
        .map((clientId) => clientId.trim())
        .filter(Boolean),
    ),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`invalid configuration\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    databaseUrl: variables.DATABASE_URL,
    storageDirectory: variables.STORAGE_DIRECTORY,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
