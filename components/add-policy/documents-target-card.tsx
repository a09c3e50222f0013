import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { usePolicy } from "@/hooks/use-policies";
import type { DocumentsTarget } from "@/libs/drafts/draft";
import { formatCount } from "@/libs/format";
import { getDocumentTitle } from "@/libs/policies/document-pages";

export function DocumentsTargetCard({ target }: { target: DocumentsTarget }): ReactElement | null {
  const { policy } = usePolicy(target.policyId);
  if (!policy) return null;

  const { documents } = policy;
  const replacedDocument = documents.find(({ id }) => id === target.replaceDocumentId);
  return (
    <ListGroup>
      <ListRow
        title={policy.name}
        subtitle={
          replacedDocument
            ? `Replacing “${getDocumentTitle(documents, replacedDocument)}”`
            : `${formatCount(documents.length, "document")} so far`
        }
        leading={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} />}
      />
    </ListGroup>
  );
}
