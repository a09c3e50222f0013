import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CodeForm } from "@/components/sign-in/code-form";
import { AppText } from "@/components/ui/app-text";
import { IconCircle } from "@/components/ui/icon-circle";
import { StackScreen } from "@/components/ui/screen";
import { FormContent } from "@/components/ui/screen-content";

export default function EnterCodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/welcome" />;

  return (
    <StackScreen>
      <FormContent>
        <View style={styles.introduction}>
          <IconCircle icon="mail-unread" tone="accent" size={72} />
          <AppText role="heading" variant="title" align="center">
            Check your email
          </AppText>
          <AppText color="textMuted" align="center" style={styles.instructions}>
            Open the link we sent to <AppText variant="row">{email}</AppText>, or type the code from
            the same email.
          </AppText>
        </View>
        <CodeForm email={email} />
      </FormContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 10, paddingBottom: 8 },
  instructions: { alignSelf: "stretch", paddingHorizontal: 8 },
});
