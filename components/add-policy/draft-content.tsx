import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type AnimatedRef } from "react-native-reanimated";

import { useContentPadding } from "@/components/ui/screen-content";
import { SPACING } from "@/libs/theme";

interface DraftContentProps {
  /** Lets the page grid scroll while a page is dragged to an edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Dims the content and turns its controls off. It still scrolls. */
  isLocked: boolean;
  /** Keeps the end of the content in view. */
  isScrolledToEnd: boolean;
  children: ReactNode;
}

export function DraftContent({
  scrollRef,
  isLocked,
  isScrolledToEnd,
  children,
}: DraftContentProps): ReactElement {
  const padding = useContentPadding();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.fill, padding]}
      onContentSizeChange={() => isScrolledToEnd && scrollRef.current?.scrollToEnd()}
    >
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.column, isLocked && styles.locked]}
      >
        {children}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.cardGap },
  locked: { opacity: 0.5, pointerEvents: "none" },
});
