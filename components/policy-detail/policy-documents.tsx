import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Policy, PolicyDocument } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { RemoveButton } from "@/components/ui/remove-button";
import { SectionLabel } from "@/components/ui/section-label";
import { Touchable } from "@/components/ui/touchable";
import { useDeleteDocument } from "@/hooks/use-documents";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { useTheme } from "@/hooks/use-theme";
import { formatCount } from "@/libs/format";
import { getDocumentTitle } from "@/libs/policies/document-pages";
import { useServices } from "@/libs/services/services-context";
import { SPACING } from "@/libs/theme";

import { DocumentThumbnail, PAGE_ASPECT_RATIO } from "./document-thumbnail";

const TILE_WIDTH_PT = 96;

export function PolicyDocuments({ policy }: { policy: Policy }): ReactElement {
  return (
    <>
      <SectionLabel>Documents</SectionLabel>
      <Card style={styles.card}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
        >
          {policy.documents.map((document) => (
            <DocumentTile key={document.id} policy={policy} document={document} />
          ))}
          {policy.isOwner && <AddDocumentsTile policyId={policy.id} />}
        </ScrollView>
      </Card>
    </>
  );
}

function DocumentTile({
  policy,
  document,
}: {
  policy: Policy;
  document: PolicyDocument;
}): ReactElement {
  const openViewer = useOpenViewer();
  const title = getDocumentTitle(policy.documents, document);
  const firstPage = { policyId: policy.id, documentId: document.id, page: 1 };
  return (
    <View>
      <Touchable
        aria-label={`Open ${title}`}
        onPress={() => openViewer(firstPage)}
        style={styles.tile}
      >
        <DocumentThumbnail policy={policy} page={firstPage} width={TILE_WIDTH_PT} />
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
        {document.isPdf && (
          <AppText variant="caption" color="textMuted">
            {formatCount(document.pageCount, "page")}
          </AppText>
        )}
      </Touchable>
      {policy.isOwner && policy.documents.length > 1 && (
        <RemoveDocumentButton documentId={document.id} title={title} />
      )}
    </View>
  );
}

function RemoveDocumentButton({
  documentId,
  title,
}: {
  documentId: string;
  title: string;
}): ReactElement {
  const { confirmAction } = useServices();
  const deletion = useDeleteDocument();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove “${title}”?`,
      message: "We'll read the policy again without it. Answers that quote it are deleted too.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(documentId);
  }

  return (
    <RemoveButton
      label={`Remove ${title}`}
      isDisabled={deletion.isPending}
      onPress={confirmRemoval}
      style={styles.removeButton}
    />
  );
}

function AddDocumentsTile({ policyId }: { policyId: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Add documents"
      onPress={() => router.navigate({ pathname: "/add-policy", params: { addTo: policyId } })}
      style={[styles.tile, styles.addTile, { backgroundColor: colors.accentTint }]}
    >
      <Icon name="add" size={26} color="accent" />
      <AppText variant="captionStrong" color="accent">
        Add
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  tiles: { alignItems: "flex-start", gap: 16, padding: SPACING.cardPadding },
  tile: { width: TILE_WIDTH_PT },
  title: { marginTop: 6 },
  addTile: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
  },
  removeButton: { position: "absolute", top: -16, right: -16, alignItems: "center" },
});
