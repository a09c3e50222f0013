import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import type { Conversation, ThreadEntry } from "@/hooks/use-conversation";
import { useIsOnline } from "@/hooks/use-is-online";
import { SPACING } from "@/libs/theme";

import { Exchange } from "./exchange";

interface ThreadProps extends Pick<Conversation, "entries" | "history"> {
  hasScopeLabels: boolean;
}

export function Thread({ entries, history, hasScopeLabels }: ThreadProps): ReactElement {
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const lastIndex = entries.length - 1;
  const { key: lastKey, status: lastStatus } = entries[lastIndex];

  const scrollToLastEntry = useEffectEvent(() => {
    if (lastStatus === "pending") {
      // `scrollToIndex` throws if its entry is removed meanwhile, as a question over the limit is.
      requestAnimationFrame(() =>
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
      );
    } else {
      // An answer can be taller than the screen, so the thread shows its start and not its end.
      void listRef.current?.scrollToIndex({ index: lastIndex });
    }
  });
  useEffect(() => {
    if (isLoaded) scrollToLastEntry();
  }, [isLoaded, lastKey, lastStatus]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <Exchange entry={item} hasScopeLabel={hasScopeLabels} />}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={
        history.hasNextPage ? (
          <Button
            label={
              history.isFetchNextPageError
                ? "That didn't load. Try again"
                : "Show earlier questions"
            }
            variant="plain"
            size="compact"
            isBusy={history.isFetchingNextPage}
            isDisabled={!isOnline}
            onPress={history.fetchNextPage}
          />
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
});
