import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useGoogleSignIn, useStartEmailSignIn } from "@/hooks/use-session";
import { useTheme } from "@/hooks/use-theme";
import { getCodeMessage, getErrorMessage } from "@/libs/errors";
import { useSessionStatus } from "@/libs/session/session-context";
import { emailFormSchema } from "@/libs/sign-in-forms";

export function SignInForm(): ReactElement {
  const { isDark } = useTheme();
  const emailSignIn = useStartEmailSignIn();
  const googleSignIn = useGoogleSignIn();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: "" } });
  const { field, fieldState } = useController({ control: form.control, name: "email" });
  const isSessionExpired = useSessionStatus() === "expired";
  const error = emailSignIn.error ?? googleSignIn.error;

  const submitEmail = form.handleSubmit(({ email }) => {
    if (emailSignIn.isPending) return;
    googleSignIn.reset();
    emailSignIn.mutate(email, {
      onSuccess: () => router.navigate({ pathname: "/enter-code", params: { email } }),
    });
  });

  function startGoogleSignIn(): void {
    emailSignIn.reset();
    form.clearErrors();
    googleSignIn.mutate();
  }

  return (
    <View style={styles.form}>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {isSessionExpired && !error && <Banner message={getCodeMessage("unauthorized")} />}
      <TextField
        label="Email address"
        placeholder="name@example.com"
        background={isDark ? "cardBackground" : "screenBackground"}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
        error={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label="Email me a sign-in link"
        onPress={submitEmail}
        isBusy={emailSignIn.isPending}
        isDisabled={googleSignIn.isPending}
      />
      <AppText variant="caption" color="textMuted" align="center">
        or
      </AppText>
      <Button
        label="Continue with Google"
        variant="outline"
        icon="logo-google"
        onPress={startGoogleSignIn}
        isBusy={googleSignIn.isPending}
        isDisabled={emailSignIn.isPending}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
