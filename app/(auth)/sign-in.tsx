import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/button";
import { FullScreenMessage } from "@/components/app/full-screen-message";
import { useVerifyEmailSignIn } from "@/hooks/use-session";
import { getErrorCode, getErrorMessage } from "@/libs/errors";

/** Opened by the link in the sign-in mail. */
export default function SignInLinkScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { mutate: verifyLink, error } = useVerifyEmailSignIn();

  useEffect(() => {
    if (token) verifyLink({ token });
  }, [token, verifyLink]);

  if (!token) return <Redirect href="/welcome" />;

  if (!error) {
    return (
      <FullScreenMessage
        illustration="documents"
        title="Signing you in"
        message="This only takes a moment."
      >
        <ActivityIndicator />
      </FullScreenMessage>
    );
  }

  if (getErrorCode(error) !== "code_invalid") {
    return (
      <FullScreenMessage
        illustration="offline"
        title="We couldn't sign you in"
        message={getErrorMessage(error)}
      >
        <Button label="Retry" icon="refresh" onPress={() => verifyLink({ token })} />
        <Button label="Start again" variant="plain" onPress={openWelcome} />
      </FullScreenMessage>
    );
  }

  return (
    <FullScreenMessage
      illustration="error"
      title="This link no longer works"
      message="A sign-in link works once, for 15 minutes."
    >
      <Button label="Get a new link" onPress={openWelcome} />
    </FullScreenMessage>
  );
}

function openWelcome(): void {
  router.dismissTo("/welcome");
}
