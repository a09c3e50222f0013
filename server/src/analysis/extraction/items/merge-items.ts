import type { ItemDraft } from "./item-draft.ts";

export function mergeDuplicates(drafts: ItemDraft[]): ItemDraft[] {
  const merged = new Map<string, ItemDraft>();
  for (const draft of drafts) {
    const key = [
      draft.kind,
      draft.title.toLowerCase(),
      draft.amountText,
      draft.kind === "excluded" ? draft.detail : "",
      draft.tiers,
    ].join("|");
    if (!merged.has(key)) merged.set(key, draft);
  }
  return [...merged.values()];
}
