import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JoinForm } from "@/components/household/join-form";
import { AppText } from "@/components/ui/app-text";
import { Illustration } from "@/components/ui/illustrations/illustration";
import { StackScreen } from "@/components/ui/screen";
import { FormContent } from "@/components/ui/screen-content";
import { useIsNarrow } from "@/hooks/use-is-narrow";

export default function JoinScreen(): ReactElement {
  const code = String(useLocalSearchParams().code ?? "");
  const isNarrow = useIsNarrow();
  return (
    <StackScreen title="Join a household">
      <FormContent>
        {!isNarrow && <Illustration name="household" />}
        <AppText variant={isNarrow ? "callout" : "body"} color="textMuted" align="center">
          Read and ask about the policies your household shares. Members see your email address, but
          your own policies stay private.
        </AppText>
        <JoinForm key={code} initialCode={code} />
      </FormContent>
    </StackScreen>
  );
}
