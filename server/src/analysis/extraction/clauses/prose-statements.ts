import { sliceSpan } from "../../layout/spans.ts";
import { MAX_QUOTE_LENGTH, type Span } from "../../quote.types.ts";
import { readProseAmounts } from "./amount-meanings.ts";
import type { ClauseAmount, RoleEvidence, Statement } from "./clauses.types.ts";
import { type InheritedRole, resolveRole } from "./resolve-role.ts";
import { type Sentence, splitSentences } from "./sentences.ts";

/** Sentences of one role share a quote up to this length. */
const MAX_MERGED_LENGTH = 480;

interface SentenceGroup extends RoleEvidence {
  first: Sentence;
  sentences: Sentence[];
}

function groupSentences(span: Span, inherited: InheritedRole): SentenceGroup[] {
  const groups: SentenceGroup[] = [];
  for (const sentence of splitSentences(span)) {
    const group = groups.at(-1);
    const evidence =
      group && sentence.isContinuation
        ? group
        : resolveRole(sentence.span.text, group ? { ...inherited, ...group } : inherited);
    const narrowsCover = group?.role === "cover" && evidence.role === "limit";
    const canMerge =
      group &&
      !sentence.isContinuation &&
      !group.first.isContinuation &&
      (group.role === evidence.role || (narrowsCover && !sentence.span.text.endsWith(":"))) &&
      sentence.span.endOffset - group.first.span.startOffset <= MAX_MERGED_LENGTH;
    if (canMerge) {
      group.sentences.push(sentence);
      if (group.role === evidence.role) group.roleSource = evidence.roleSource;
    } else {
      const { role, roleSource } = evidence;
      groups.push({ role, roleSource, first: sentence, sentences: [sentence] });
    }
  }
  return groups;
}

/** A run-in heading with a full stop is no statement, so it joins the sentence after it. */
function mergeLabelSentence(groups: SentenceGroup[], label: string | null): SentenceGroup[] {
  const [labelGroup, nextGroup, ...laterGroups] = groups;
  if (!nextGroup || labelGroup?.sentences.length !== 1) return groups;
  // "Tyres." in a list of exclusions is an exclusion, whatever follows it.
  if (labelGroup.role === "exclusion") return groups;
  const { first } = labelGroup;
  const sentences = [first, ...nextGroup.sentences];
  const fits = sentences.every(
    ({ span }) => span.endOffset - first.span.startOffset <= MAX_QUOTE_LENGTH,
  );
  return fits && first.span.text === `${label}.`
    ? [{ ...nextGroup, first, sentences }, ...laterGroups]
    : groups;
}

/** Moves amounts that were found in `part` to their offsets in `whole`. */
export function shiftAmounts(amounts: ClauseAmount[], part: Span, whole: Span): ClauseAmount[] {
  const shift = part.startOffset - whole.startOffset;
  return amounts.map((amount) => ({
    ...amount,
    startOffset: amount.startOffset + shift,
    endOffset: amount.endOffset + shift,
  }));
}

/** Splits running text into statements where its role changes or a quote would be too long. */
export function readProseStatements(
  span: Span,
  inherited: InheritedRole,
  opening: Pick<Statement, "form" | "label">,
): Statement[] {
  const groups = mergeLabelSentence(groupSentences(span, inherited), opening.label);
  return groups.map(({ role, roleSource, first, sentences }, index) => {
    const endOffset = Math.max(...sentences.map((sentence) => sentence.span.endOffset));
    const quoteSpan = sliceSpan(
      span,
      first.span.startOffset - span.startOffset,
      endOffset - span.startOffset,
    );
    const laterForm = first.isContinuation ? "continuation" : "paragraph";
    return {
      quote: { ...quoteSpan, context: [] },
      form: index === 0 ? opening.form : laterForm,
      label: index === 0 ? opening.label : null,
      role,
      roleSource,
      amounts: sentences.flatMap((sentence) =>
        shiftAmounts(readProseAmounts(sentence.span.text, role), sentence.span, quoteSpan),
      ),
    };
  });
}
