import * as Sentry from "@sentry/react-native";

/** Starts Sentry. Without a `dsn`, nothing is reported. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console output, link URLs and the labels of pressed controls. This option
    // also reaches the native SDKs, whose crash events bypass beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}

/**
 * Copies only the fields that can't hold user content. An error's message can quote any value, so
 * an exception is identified by its type and stack trace alone.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}
