import type { ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/screen-content";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRenewalChanges } from "@/hooks/use-renewal-changes";
import { getErrorCode, getErrorMessage } from "@/libs/errors";

import { ChangeList } from "./change-list";
import { ChangesEmptyState, ChangesSkeleton } from "./changes-placeholders";

export function RenewalComparison({ policy }: { policy: Policy }): ReactElement {
  const query = useRenewalChanges(policy.id);
  const refresh = usePullToRefresh(query.refetch);
  const { data: comparison, error } = query;

  if (policy.status !== "ready") {
    const message = "The changes will appear here once this renewal has been read.";
    return <ChangesEmptyState policy={policy} title="Not read yet" message={message} />;
  }
  if (getErrorCode(error) === "no_previous_version") {
    const message = getErrorMessage(error);
    return <ChangesEmptyState policy={policy} title="Nothing to compare" message={message} />;
  }
  if (!comparison) {
    return (
      <ScrollContent>
        <QueryFallback
          query={query}
          errorTitle="We couldn't load the changes"
          skeleton={<ChangesSkeleton />}
        />
      </ScrollContent>
    );
  }
  if (comparison.changes.length === 0) {
    const { scopeNote } = comparison;
    return (
      <ChangesEmptyState
        policy={policy}
        title={scopeNote ? "Nothing changed in what we could compare" : "Nothing changed"}
        message={
          scopeNote ?? "We found no difference between last year's documents and this year's."
        }
      />
    );
  }
  return <ChangeList policy={policy} comparison={comparison} refresh={refresh} />;
}
