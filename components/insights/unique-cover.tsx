import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightSide } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { SectionLabel } from "@/components/ui/section-label";

import { PolicyLabel } from "./policy-label";

export function UniqueCover({ sides }: { sides: InsightSide[] }): ReactElement | null {
  const sidesWithCover = sides.filter(({ uniqueCover }) => uniqueCover.length > 0);
  if (sidesWithCover.length === 0) return null;
  return (
    <>
      <SectionLabel>What only one covers</SectionLabel>
      <ListGroup>
        {sidesWithCover.map((side) => (
          <View
            key={side.policyId}
            accessible
            aria-label={`Only ${side.policyName} covers: ${side.uniqueCover.join(", ")}`}
            style={styles.side}
          >
            <PolicyLabel side={side} />
            <View style={styles.titles}>
              {side.uniqueCover.map((title, index) => (
                <Card key={index} isInset style={styles.title}>
                  <AppText variant="callout">{title}</AppText>
                </Card>
              ))}
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: 10, paddingVertical: 14 },
  titles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  title: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 5 },
});
