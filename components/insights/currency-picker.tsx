import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import { MIN_TARGET_SIZE_PT, RADII } from "@/libs/theme";

interface CurrencyPickerProps {
  currencies: string[];
  selectedCurrency: string;
  onChange: (currency: string) => void;
}

/** Pills in the colours of the blue card, on which a selected `Chip` would be invisible. */
export function CurrencyPicker({
  currencies,
  selectedCurrency,
  onChange,
}: CurrencyPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Currency" style={styles.row}>
      {currencies.map((currency) => {
        const isSelected = currency === selectedCurrency;
        return (
          <Touchable
            key={currency}
            role="radio"
            aria-label={currency}
            aria-checked={isSelected}
            onPress={() => onChange(currency)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                { borderColor: colors.overviewBar },
                isSelected && { backgroundColor: colors.overviewText },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? "overviewBackground" : "overviewText"}
              >
                {currency}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -8 },
  target: { minHeight: MIN_TARGET_SIZE_PT, justifyContent: "center" },
  pill: { paddingHorizontal: 12, paddingVertical: 4, borderWidth: 1, borderRadius: RADII.pill },
});
