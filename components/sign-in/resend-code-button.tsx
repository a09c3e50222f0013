import { useEffect, useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";

const RESEND_DELAY_SECONDS = 30;
const SECOND_MS = 1000;

interface ResendCodeButtonProps {
  onPress: () => void;
  isBusy: boolean;
}

/** Counts down from when it mounts, to give the last mail time to arrive. */
export function ResendCodeButton({ onPress, isBusy }: ResendCodeButtonProps): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Timers stop while the user is in their mail app, so each tick reads the clock.
    const startTime = Date.now();
    const interval = setInterval(() => {
      setRemainingSeconds(RESEND_DELAY_SECONDS - Math.round((Date.now() - startTime) / SECOND_MS));
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return (
    <Button
      variant="plain"
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
      onPress={onPress}
      isBusy={isBusy}
      isDisabled={isWaiting}
    />
  );
}
