import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";

const MAX_SUGGESTION_COUNT = 4;

interface FirstQuestionsProps {
  suggestions: string[];
  onAsk: (text: string) => void;
}

/** The empty thread. */
export function FirstQuestions({ suggestions, onAsk }: FirstQuestionsProps): ReactElement {
  return (
    <>
      <EmptyState
        illustration="ask"
        title="Ask in your own words"
        message="Every answer shows the line in your policy that it comes from."
      />
      {suggestions.length > 0 && <SectionLabel>Try asking</SectionLabel>}
      <ListGroup>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
          <ListRow
            key={text}
            title={text}
            trailing={<Icon name="arrow-up-circle" size={24} color="accent" />}
            onPress={() => onAsk(text)}
          />
        ))}
      </ListGroup>
    </>
  );
}
