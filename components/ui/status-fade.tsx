import type { ReactElement, ReactNode } from "react";
import Animated, { FadeIn, LayoutAnimationConfig } from "react-native-reanimated";

interface StatusFadeProps {
  itemKey: string;
  status: string;
  children: ReactNode;
}

/** Fades a list item in when its `status` changes, but not when it mounts or the list recycles it. */
export function StatusFade({ itemKey, status, children }: StatusFadeProps): ReactElement {
  return (
    <LayoutAnimationConfig key={itemKey} skipEntering>
      <Animated.View key={status} entering={FadeIn}>
        {children}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
