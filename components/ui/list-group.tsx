import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { Divider } from "./divider";

interface ListCellProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a group's card, for a virtualised list that can't wrap its rows in one view. */
export function ListCell({ children, isFirst, isLast }: ListCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.cardBackground },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.cardPadding, borderCurve: "continuous" },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
