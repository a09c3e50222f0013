import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useStartEmailSignIn, useVerifyEmailSignIn } from "@/hooks/use-session";
import { getErrorCode, getErrorMessage } from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@/libs/sign-in-forms";
import { TEXT_VARIANTS } from "@/libs/theme";

import { ResendCodeButton } from "./resend-code-button";

export function CodeForm({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState("");
  const [resendCount, setResendCount] = useState(0);
  const verification = useVerifyEmailSignIn();
  const resend = useStartEmailSignIn();
  const error = verification.error ?? resend.error;
  const isCodeRefused = getErrorCode(error) === "code_invalid";

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH || verification.isPending) return;
    resend.reset();
    verification.mutate({ email, code: submittedCode }, { onError: () => playHaptic("error") });
  }

  function changeCode(text: string): void {
    const nextCode = normalizeSignInCode(text);
    // A ninth digit changes nothing, and must not spend another of the code's attempts.
    if (nextCode === code) return;
    setCode(nextCode);
    if (verification.isError) verification.reset();
    submitCode(nextCode);
  }

  function resendCode(): void {
    verification.reset();
    resend.mutate(email, {
      onSuccess: () => {
        setCode("");
        setResendCount(resendCount + 1);
        toast.success("We sent you a new code.");
      },
    });
  }

  return (
    <View style={styles.form}>
      {error && !isCodeRefused && <Banner tone="error" message={getErrorMessage(error)} />}
      <TextField
        label="8-digit code"
        value={code}
        onChangeText={changeCode}
        error={isCodeRefused ? getErrorMessage(error) : undefined}
        hint="It works for 15 minutes. Can't see it? Check your junk folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.3}
        style={styles.codeInput}
      />
      <Button
        label="Sign in"
        onPress={() => submitCode(code)}
        isBusy={verification.isPending}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      />
      <ResendCodeButton key={resendCount} onPress={resendCode} isBusy={resend.isPending} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  codeInput: {
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontWeight: "600",
    fontVariant: ["tabular-nums"],
    letterSpacing: 8,
    textAlign: "center",
  },
});
