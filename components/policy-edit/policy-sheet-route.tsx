import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Policy } from "@/api/generated";
import { PolicyFallback } from "@/components/policy-detail/policy-fallback";
import { SheetScreen } from "@/components/ui/screen";
import { usePolicy } from "@/hooks/use-policies";

export interface PolicySheetProps {
  title: string;
  policy: Policy;
}

interface PolicySheetRouteProps {
  title: string;
  Sheet: ComponentType<PolicySheetProps>;
}

/** Loads the policy of the route's `policyId` parameter, since a form needs its values to mount. */
export function PolicySheetRoute({ title, Sheet }: PolicySheetRouteProps): ReactElement {
  const { policyId } = useLocalSearchParams<{ policyId: string }>();
  const result = usePolicy(policyId);
  const insets = useSafeAreaInsets();
  // On Android these forms fill the screen, so they start under the status bar.
  const paddingTop = Platform.OS === "android" ? insets.top : 0;

  return (
    <View style={[styles.frame, { paddingTop }]}>
      {result.policy ? (
        <Sheet title={title} policy={result.policy} />
      ) : (
        <SheetScreen title={title}>
          <PolicyFallback result={result} />
        </SheetScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
