import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Insight, InsightState } from "@/api/generated";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useChangeInsightState } from "@/hooks/use-insights";
import { useIsOnline } from "@/hooks/use-is-online";

type Action = Pick<ButtonProps, "label" | "variant" | "icon"> & { nextState: InsightState };

const OPEN_ACTIONS: Action[] = [
  { label: "Dismiss", variant: "neutral", nextState: "dismissed" },
  { label: "Mark as acted", variant: "primary", nextState: "acted" },
];
const CLOSED_ACTIONS: Action[] = [
  { label: "Move back to Open", variant: "neutral", icon: "arrow-undo", nextState: "open" },
];

interface InsightActionsProps {
  insight: Insight;
  size: ButtonProps["size"];
  onStateChange?: () => void;
}

export function InsightActions({
  insight,
  size,
  onStateChange,
}: InsightActionsProps): ReactElement {
  const changeState = useChangeInsightState();
  const isOnline = useIsOnline();
  const actions = insight.state === "open" ? OPEN_ACTIONS : CLOSED_ACTIONS;
  return (
    <View style={styles.row}>
      {actions.map(({ nextState, ...buttonProps }) => (
        <Button
          key={nextState}
          {...buttonProps}
          size={size}
          accessibilityLabel={`${buttonProps.label}: ${insight.title}`}
          isDisabled={!isOnline}
          onPress={() => {
            changeState(insight, nextState);
            onStateChange?.();
          }}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  button: { flex: 1, paddingHorizontal: 4 },
});
