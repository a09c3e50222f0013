import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import { getCodeMessage } from "@/libs/errors";
import { MIN_TARGET_SIZE_PT, RADII, TEXT_VARIANTS } from "@/libs/theme";

const MAX_QUESTION_LENGTH = 500;

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
  isDisabled: boolean;
  /** The user can type the next question while one is pending, but not send it. */
  isPending: boolean;
}

export function Composer({
  value,
  onChangeText,
  onSend,
  isDisabled,
  isPending,
}: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const text = value.trim();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const canSend = text !== "" && !isTooLong && !isDisabled && !isPending;

  function sendText(): void {
    if (!canSend) return;
    onChangeText("");
    onSend(text);
  }

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="caption" color="statusError">
          {getCodeMessage("question_too_long")} It has {text.length}.
        </AppText>
      )}
      <View
        style={[
          styles.field,
          { backgroundColor: colors.cardBackground },
          isDisabled && styles.disabled,
        ]}
      >
        <TextInput
          aria-label="Your question"
          aria-disabled={isDisabled}
          placeholder="Ask about your insurance"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          value={value}
          onChangeText={onChangeText}
          editable={!isDisabled}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          enablesReturnKeyAutomatically
          onSubmitEditing={sendText}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendText}
          style={styles.sendTarget}
        >
          <View
            style={[
              styles.sendCircle,
              { backgroundColor: canSend ? colors.accent : colors.controlFill },
            ]}
          >
            <Icon name="arrow-up" color={canSend ? "textOnAccent" : "textMuted"} />
          </View>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "flex-end", borderRadius: MIN_TARGET_SIZE_PT / 2 },
  disabled: { opacity: 0.55 },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE_PT,
    maxHeight: 110,
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  sendTarget: { width: MIN_TARGET_SIZE_PT, height: MIN_TARGET_SIZE_PT, padding: 4 },
  sendCircle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
