import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Policy, ProcessingFailure } from "@/api/generated";
import { PolicyBadge } from "@/components/policies/policy-badge";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { TextLink } from "@/components/ui/text-link";
import { useRetryPolicy } from "@/hooks/use-policies";
import { getDocumentTitle } from "@/libs/policies/document-pages";
import {
  describeUnreadablePages,
  FAILURE_MESSAGES,
  listFailedDocuments,
} from "@/libs/policies/failure-messages";

import { DocumentThumbnail } from "./document-thumbnail";

interface FailureProps {
  policy: Policy;
  failure: ProcessingFailure;
}

export function FailureCard({ policy, failure }: FailureProps): ReactElement {
  const { title, explanation } = FAILURE_MESSAGES[failure.reason];
  return (
    <>
      <Card style={styles.card}>
        <PolicyBadge state="failed" />
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {policy.isOwner && <AppText color="textMuted">{explanation}</AppText>}
      </Card>
      {policy.isOwner && <FailedDocuments policy={policy} failure={failure} />}
    </>
  );
}

function FailedDocuments({ policy, failure }: FailureProps): ReactElement {
  return (
    <ListGroup>
      {listFailedDocuments(policy.documents, failure).map(({ document, unreadablePageNumbers }) => {
        const title = getDocumentTitle(policy.documents, document);
        const page = { documentId: document.id, page: unreadablePageNumbers[0] ?? 1 };
        const params = { addTo: policy.id, replaceDocumentId: document.id };
        return (
          <ListRow
            key={document.id}
            title={title}
            subtitle={describeUnreadablePages(document, unreadablePageNumbers)}
            leading={<DocumentThumbnail policy={policy} page={page} width={36} />}
            trailing={
              <TextLink
                label="Replace"
                accessibilityLabel={`Replace ${title}`}
                onPress={() => router.navigate({ pathname: "/add-policy", params })}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function FailureActions({ policy, failure }: FailureProps): ReactElement {
  const retry = useRetryPolicy(policy.id);
  const canSkipPages = failure.reason === "unreadable_pages";
  const isSkipping = retry.isPending && retry.variables.skipUnreadablePages;
  const isRetrying = retry.isPending && !isSkipping;
  return (
    <>
      {canSkipPages && (
        <Button
          label="Continue without them"
          isBusy={isSkipping}
          isDisabled={isRetrying}
          onPress={() => retry.mutate({ skipUnreadablePages: true })}
        />
      )}
      <Button
        label="Retry"
        icon="refresh"
        variant={canSkipPages ? "tinted" : "primary"}
        isBusy={isRetrying}
        isDisabled={isSkipping}
        onPress={() => retry.mutate({ skipUnreadablePages: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
