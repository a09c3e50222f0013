import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme";

import { AppText } from "./app-text";
import { Illustration, type IllustrationName } from "./illustrations/illustration";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next actions, usually one `Button`. */
  children?: ReactNode;
}

/** Fills the free height of its parent and centres itself in it. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 320,
    paddingVertical: 12,
  },
  title: { marginTop: 16, marginBottom: 6 },
  actions: { marginTop: 20, gap: SPACING.cardGap },
});
