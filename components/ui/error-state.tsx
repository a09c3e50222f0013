import type { ReactElement } from "react";

import { useIsOnline } from "@/hooks/use-is-online";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Replaces content that could not be loaded. Offline, it says so and offers no Retry. */
export function ErrorState({
  title,
  message = "Nothing has been lost. Check your connection and try again.",
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  return (
    <EmptyState illustration="error" title={title} message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} isBusy={isRetrying} />
    </EmptyState>
  );
}
