import type { ChangeKind, RenewalChange } from "@/api/generated";
import { joinCaption } from "@/libs/format";

const CHANGE_KIND_ORDER: ChangeKind[] = ["changed", "removed", "added"];

export const CHANGE_KIND_LABELS: Record<ChangeKind, string> = {
  changed: "Changed",
  removed: "Removed",
  added: "Added",
};

/** Leaves out a kind that doesn't occur. */
export function countChangesByKind(
  changes: RenewalChange[],
): { kind: ChangeKind; changeCount: number }[] {
  return CHANGE_KIND_ORDER.map((kind) => ({
    kind,
    changeCount: changes.filter(({ change }) => change === kind).length,
  })).filter(({ changeCount }) => changeCount > 0);
}

/** "2 changed · 1 removed · 1 added" */
export function describeChangeCounts(changes: RenewalChange[]): string {
  const parts = countChangesByKind(changes).map(
    ({ kind, changeCount }) => `${changeCount} ${CHANGE_KIND_LABELS[kind].toLowerCase()}`,
  );
  return joinCaption(...parts);
}
