import type { ReactElement } from "react";

import { useIsOnline } from "@/hooks/use-is-online";

import { Banner } from "./banner";

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message = "You're offline. Showing what's saved on this phone.",
}: {
  message?: string;
}): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="neutral" icon="cloud-offline" message={message} />;
}
