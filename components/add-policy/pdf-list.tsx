import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { RemoveButton } from "@/components/ui/remove-button";
import type { DraftFile } from "@/libs/drafts/draft";
import { listPdfs, listUploadFiles } from "@/libs/drafts/draft-files";
import type { FileRefusal } from "@/libs/drafts/file-refusal";
import { formatFileSize } from "@/libs/format";
import { SPACING } from "@/libs/theme";

interface PdfListProps {
  files: DraftFile[];
  refusal: FileRefusal | null;
  onRemove: (fileId: string) => void;
}

export function PdfList({ files, refusal, onRemove }: PdfListProps): ReactElement {
  return (
    <ListGroup>
      {listPdfs(listUploadFiles(files)).map(({ id, name, sizeBytes }) => (
        <View key={id} style={refusal?.fileId === id && styles.refused}>
          <ListRow
            title={name}
            isSingleLine
            subtitle={formatFileSize(sizeBytes)}
            leading={<Icon name="document-text" size={24} color="statusError" />}
            trailing={<RemoveButton label={`Remove ${name}`} onPress={() => onRemove(id)} />}
          />
          {refusal?.fileId === id && <Banner tone="error" message={refusal.message} />}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  refused: { paddingBottom: SPACING.cardPadding },
});
