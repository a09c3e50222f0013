import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { useHousehold, useJoinHousehold } from "@/hooks/use-household";
import { useIsOnline } from "@/hooks/use-is-online";
import { getCodeMessage, getErrorMessage } from "@/libs/errors";
import { canAcceptInvite, formatInviteCode, joinFormSchema } from "@/libs/invites";
import { TEXT_VARIANTS } from "@/libs/theme";

function openHousehold(): void {
  router.dismissTo("/household");
}

/** A code from a link is filled in but not submitted, because anyone can send a link. */
export function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const isOnline = useIsOnline();
  const { data: household } = useHousehold();
  const join = useJoinHousehold();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: formatInviteCode(initialCode) },
  });
  const isInOtherHousehold = !canAcceptInvite(household) && !join.isPending && !join.isSuccess;

  const submitForm = handleSubmit(({ code }) => {
    if (join.isPending) return;
    join.mutate(code, {
      onSuccess: () => {
        toast.success("You've joined the household");
        openHousehold();
      },
      onError: (error) => setError("code", { message: getErrorMessage(error) }),
    });
  });

  return (
    <>
      <OfflineBanner message="You're offline. Connect to join." />
      {isInOtherHousehold && (
        <Banner
          tone="warning"
          message={getCodeMessage("already_in_household")}
          action={{ label: "See your household", onPress: openHousehold }}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        hint="Ask the household's owner for one."
        autoFocus={!initialCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        maxFontSizeMultiplier={1.3}
        style={styles.codeInput}
      />
      <Button
        label="Join"
        onPress={submitForm}
        isBusy={join.isPending}
        isDisabled={!isOnline || isInOtherHousehold}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontWeight: "600",
    letterSpacing: TEXT_VARIANTS.code.letterSpacing,
    textAlign: "center",
  },
});
