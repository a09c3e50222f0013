import type { Block } from "../../layout/layout.types.ts";
import { normalizeCueText } from "../../lexicon/cue-text.ts";
import type { ContextSpan, Span } from "../../quote.types.ts";
import { splitSentences } from "../clauses/sentences.ts";
import type { ClaimInstructions } from "./fields.types.ts";
import type { SourceDocument } from "./source-document.types.ts";
import type { SourcePage } from "./source-pages.ts";

const MAX_DEADLINE_COUNT = 3;
const MAX_DUTY_TAIL_LENGTH = 70;

const TIME_LIMIT_PATTERN =
  /\b(?:within|no[t]? (?:later|more) than|you have(?: up to)?) ((?:\d{1,3}|(?:one|two|three|five|six|seven|ten|twelve|fourteen|fifteen|twenty|thirty|forty|sixty|ninety)(?:[ -](?:one|four|five|eight))?(?: \(\d+\))?)[ -](?:(?:calendar|working|business|consecutive) )?(?:hour|day|week|month|year)s?)\b/i;
const NEXT_DUTY_PATTERN = / and |[;(]/;
const LOSS_PATTERN = /\b(?:claims?|loss|lost|theft|stolen|incident|accident|damage|occurrence)\b/;
/** Time limits of the insurer, and of cancelling, complaining and paying, are not the customer's claim deadlines. */
const OTHER_TIME_LIMIT_PATTERN =
  /\b(?:(?:we|they|insurer|company) (?:will|shall|must|aim to|may)(?! not| only| refuse| reject| decline)|cancel(?:s|led)? (?:this|the|your) (?:policy|insurance|cover)|cooling|complain\w*|ombudsman|dispute|appeal|arbitrat\w+|refund|premium|renew\w*|legal action|suit|acquire\w*|apprais\w+|payable|intent|compensation|insist|recovered|dies|death (?:occurs|results))\b/;

/** The first rule that matches the words around a time limit says what must happen by then. */
const DUTY_RULES = [
  {
    label: "Report it to the police",
    pattern: /\b(?:report\w*|tell|notif\w+|inform\w*)\b.{0,80}\bpolice\b/,
  },
  {
    label: "Tell your network provider",
    pattern: /\b(?:report\w*|tell|notif\w+|inform\w*)\b.{0,60}\b(?:network|airtime)\b/,
  },
  {
    label: "Report it to the carrier",
    pattern:
      /\b(?:report\w*|tell|notif\w+|inform\w*|write)\b.{0,100}\b(?:airline|carrier|transport provider)\b/,
  },
  {
    label: "Tell the insurer",
    pattern:
      /\b(?:(?:tell|notify|inform|contact|call|advise|phone) (?:us|our|the (?:insurer|company|claims))|let us know|notice|notified|report(?:ed)?)\b/,
  },
  {
    label: "Send your claim",
    pattern:
      /\b(?:(?:submit|send|lodge|file|make|return|complete|provide|furnish)\b.{0,60}\b(?:claims?|proofs? of loss)|(?:claims?|proofs? of loss)\b.{0,80}\b(?:submitted|sent|lodged|filed|made|received|furnished)|(?:must|to) claim)\b/,
  },
];

type Deadline = ClaimInstructions["deadlines"][number];

/** Returns one time limit for each thing that the customer must do after a loss. */
export function extractClaimDeadlines(documents: SourceDocument[]): Deadline[] {
  const deadlines = documents
    .flatMap((document) => document.pages)
    .filter((page) => TIME_LIMIT_PATTERN.test(page.span.text))
    .flatMap((page) => page.blocks.flatMap((block) => findBlockDeadlines(page, block)));
  return deadlines
    .filter(
      (deadline, index) => deadlines.findIndex(({ label }) => label === deadline.label) === index,
    )
    .slice(0, MAX_DEADLINE_COUNT);
}

function findBlockDeadlines(page: SourcePage, block: Block): Deadline[] {
  if (!TIME_LIMIT_PATTERN.test(block.span.text)) return [];
  const heading = page.getHeading(block);
  const leadIn =
    block.kind === "list_item"
      ? page.blocks.find(({ index }) => index === block.leadInIndex)
      : undefined;
  const context: ContextSpan[] = [];
  if (heading) context.push({ ...heading, role: "heading" });
  if (leadIn)
    context.push(
      ...splitSentences(leadIn.span)
        .slice(-1)
        .map(({ span }): ContextSpan => ({ ...span, role: "lead_in" })),
    );
  return splitSentences(block.span).flatMap(({ span }) => readDeadlines(span, context));
}

function readDeadlines(sentence: Span, context: ContextSpan[]): Deadline[] {
  const text = normalizeCueText(sentence.text);
  const isAboutLoss =
    LOSS_PATTERN.test(text) || context.some((span) => LOSS_PATTERN.test(span.text.toLowerCase()));
  if (!isAboutLoss || OTHER_TIME_LIMIT_PATTERN.test(text)) return [];

  // Splitting on a pattern with one group alternates the surrounding texts with the periods.
  const parts = sentence.text.split(TIME_LIMIT_PATTERN);
  return parts.flatMap((period, index) => {
    if (index % 2 === 0) return [];
    const textBefore = parts[index - 1] ?? "";
    // Only the last period of a sentence owns the words after it, as in "within 24 hours to the police".
    const textAfter =
      index === parts.length - 2
        ? (parts[index + 1] ?? "").split(NEXT_DUTY_PATTERN, 1).join("")
        : "";
    const label = findDuty(textBefore + textAfter.slice(0, MAX_DUTY_TAIL_LENGTH));
    return label ? [{ label, period, quote: { ...sentence, context } }] : [];
  });
}

function findDuty(text: string): string | null {
  return DUTY_RULES.find(({ pattern }) => pattern.test(text.toLowerCase()))?.label ?? null;
}
