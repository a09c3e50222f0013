import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { DefinedTerm } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { QuoteCard } from "@/components/ui/quote-card";
import { SheetScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { navigateBack } from "@/libs/navigation";

export function DefinitionSheet({ term }: { term: DefinedTerm }): ReactElement {
  return (
    <SheetScreen title="Definition" cancelLabel="Close" isReadOnly>
      <ScrollContent>
        <Card style={styles.card}>
          <AppText role="heading" variant="section">
            {term.term}
          </AppText>
          {/* A screen pushed over a sheet would open inside it, so the sheet closes first. */}
          <QuoteCard
            label="As your policy defines it"
            source={term.definition}
            onBeforeVerify={navigateBack}
          />
        </Card>
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
