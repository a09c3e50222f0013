import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Insight } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { ScrollContent } from "@/components/ui/screen-content";
import { SectionFootnote, SectionLabel } from "@/components/ui/section-label";
import { NO_ADVICE_NOTICE } from "@/libs/notices";

import { CalculationCard } from "./calculation-card";
import { EvidenceRow } from "./evidence-row";
import { InsightHeading } from "./insight-heading";
import { InsightNotes } from "./insight-notes";
import { InsightSides } from "./insight-sides";
import { UniqueCover } from "./unique-cover";

/** A longer table opens with the quotes of its first row only. */
const MAX_EXPANDED_ROW_COUNT = 2;

export function InsightDetail({ insight }: { insight: Insight }): ReactElement {
  const { kind, state, sides, evidence } = insight;
  return (
    <ScrollContent>
      <OfflineBanner />
      {state === "acted" && <Banner tone="success" message="You marked this as acted on." />}
      {state === "dismissed" && (
        <Banner tone="neutral" icon="archive" message="You dismissed this." />
      )}
      <Card style={styles.summary}>
        <InsightHeading insight={insight} titleVariant="section" />
        <InsightSides sides={sides} />
        <InsightNotes notes={insight.notes} />
      </Card>
      <SectionLabel>{kind === "overlap" ? "What both cover" : "In your documents"}</SectionLabel>
      <ListGroup>
        {evidence.map((row, index) => (
          <EvidenceRow
            key={index}
            evidence={row}
            sides={sides}
            isInitiallyExpanded={index === 0 || evidence.length <= MAX_EXPANDED_ROW_COUNT}
          />
        ))}
      </ListGroup>
      <UniqueCover sides={sides} />
      <CalculationCard steps={insight.calculation} />
      <SectionFootnote>{NO_ADVICE_NOTICE}</SectionFootnote>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
});
