import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Policy, SummaryFieldName } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { TextLink } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useOpenViewer } from "@/hooks/use-open-viewer";
import { getFieldSources, needsCheck } from "@/libs/policies/field-evidence";

/** Extends one line of text to a full touch target without moving its neighbours. */
const TARGET_PADDING_PT = 13;

interface FieldProps {
  policy: Policy;
  field: SummaryFieldName;
}

function openEditor({ policy, field }: FieldProps): void {
  router.navigate({ pathname: "/edit-policy", params: { policyId: policy.id, field } });
}

/** Makes a summary value open its source. A value that the user typed has none, and opens the editor. */
export function FieldValue({
  policy,
  field,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const openViewer = useOpenViewer();
  const source = getFieldSources(policy, field).at(0);
  const isSum = field === "excessAmount" && policy.excessParts.length > 0;

  function openSource(): void {
    if (isSum) router.navigate(`/policies/${policy.id}/excess`);
    else if (source) openViewer(source);
    else openEditor({ policy, field });
  }

  return (
    <Touchable
      accessibilityHint={source ? "Shows where your documents say this" : "Edits this value"}
      disabled={!source && !policy.isOwner}
      onPress={openSource}
      style={styles.target}
    >
      {children}
    </Touchable>
  );
}

/** Stands for a value that the documents don't state. `noun` completes "Add …" and "Unknown …". */
export function MissingValue({ policy, field, noun }: FieldProps & { noun: string }): ReactElement {
  if (policy.isOwner)
    return <TextLink label={`Add ${noun}`} onPress={() => openEditor({ policy, field })} />;
  return (
    <AppText variant="callout" color="textMuted">
      Unknown {noun}
    </AppText>
  );
}

/** Marks values that rest on the device locale. Renders nothing when none of `fields` does. */
export function CheckBadge({
  policy,
  fields,
}: {
  policy: Policy;
  fields: SummaryFieldName[];
}): ReactElement | null {
  const field = fields.find((candidate) => needsCheck(policy, candidate));
  if (!field) return null;
  return (
    <Touchable
      disabled={!policy.isOwner}
      onPress={() => openEditor({ policy, field })}
      style={styles.target}
    >
      <Badge label="Please check" tone="warning" icon="alert-circle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: TARGET_PADDING_PT, marginVertical: -TARGET_PADDING_PT },
});
