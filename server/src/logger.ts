import { pino, type DestinationStream, type Logger } from "pino";

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Omits the message: database, JSON and SMTP errors repeat the user's data in it. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = "", message, cause } = error;
  const messageIndex = stack.indexOf(message);
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    stack: messageIndex === -1 ? undefined : stack.slice(messageIndex + message.length),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
