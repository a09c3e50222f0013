import type { InsuredSubject } from "./fields.types.ts";
import { findColumnTexts, findLabelledTexts } from "./labelled-text.ts";
import { buildFieldQuote, labelValues } from "./labelled-values.ts";
import type { SourceDocument } from "./source-document.types.ts";
import type { SourcePage } from "./source-pages.ts";

/** A VIN or a current British registration, which are distinctive without a label. */
const VEHICLE_ID_PATTERN =
  /(?<![\w/-])(?:(?=\d{0,16}[A-Z])[A-HJ-NPR-Z\d]{12}\d{5}|[A-HK-PR-Y][A-HJ-PR-Y]\d\d ?[A-HJ-PR-Z]{3})(?![\w/-])/g;
const REGISTRATION_PATTERN =
  /^(?=[A-Z -]{0,8}\d)(?=[\d -]{0,8}[A-Z])[A-Z\d]{1,10}(?:[ -][A-Z\d]{1,6}){0,3}(?![\w:/])/;
const IMEI_PATTERN = /^\d(?:[ -]?\d){14}(?!\d)/;
const SERIAL_NUMBER_PATTERN = /^(?=[A-Z]{0,12}\d)[A-Z\d]{8,20}\b/;
const DEVICE_MODEL_PATTERN = /^(?=.*\d)[\p{L}\d][\p{L}\d +-]{3,40}/u;
const PET_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]+(?: \p{Lu}[\p{L}'’-]+)?(?=$|,| [(–-])/u;
const PERSON_NAME_PATTERN =
  /^\p{Lu}[\p{L}'’.-]*(?: (?:\p{Lu}[\p{L}'’.-]*|van|der|de|du|bin|binti)){1,2}(?=$| [(–-])/u;
const PERSON_TITLE_PATTERN = /^(?:mr|mrs|ms|miss|mx|dr|mdm|master|prof|shri|smt)\.? /i;
const NAME_SEPARATOR_PATTERN = /[,;] | (?:and|&) | (?=(?:Mr|Mrs|Ms|Miss|Master)\b)/;
/** A neighbouring label reads like a name, so its words rule a name out. */
const LABEL_WORD_PATTERN =
  /\b(?:name|date|birth|dob|age|address|policy|number|insured|insurance|drivers?|details|type|breed|species|sex|gender|dog|cat|status|period|cover(?:age)?|premium|excess|deductible|fees|limit|colou?r|microchip|email|phone|agent|vehicle|information|relationship|occupation|plan|id|limited|ltd|your|only)\b/i;
const STREET_PATTERN =
  /^(?:(?:flat|apt|apartment|unit|blk|block)\.? )?(\d+[a-z]?(?:(?:, ?|[/ -])\d+[a-z]?)?),? (\p{L}[\p{L}'’]+)/iu;
const HOUSE_NAME_PATTERN = /^(\p{Lu}[\p{L}'’ ]{3,30}), .*\d/u;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\d]+/gu;

interface SubjectRule {
  kind: InsuredSubject["kind"];
  labelPattern: RegExp;
  parseIdentifiers(text: string): string[];
}

const SUBJECT_RULES: SubjectRule[] = [
  {
    kind: "vehicle",
    labelPattern:
      /(?<!(?:company|co\.?|gst|vat|tax|irdai?|firm|business|of) )\b(?:registration|regn?|rego|licen[cs]e plate|number plate|^vehicle(?= n))\b\.?(?: (?:number|no|mark|plate)\b)?(?: of (?:the )?vehicle)?/i,
    parseIdentifiers: (text) => matchIdentifier(REGISTRATION_PATTERN, text),
  },
  {
    kind: "pet",
    labelPattern:
      /\b(?:(?:pet|dog|cat)(?:['’]s)? name|name of (?:your )?pet|^(?:insured |your )?pet(?: insured| covered)?(?=:|$))/i,
    parseIdentifiers: (text) =>
      LABEL_WORD_PATTERN.test(PET_NAME_PATTERN.exec(text)?.[0] ?? "")
        ? []
        : matchIdentifier(PET_NAME_PATTERN, text),
  },
  {
    kind: "address",
    labelPattern:
      /^(?:the |your )?(?:(?:risk|insured|property|insured property|premises) (?:address|location)|(?:address|location|situation) of (?:the )?(?:insured )?(?:risk|property|home|premises)(?: insured)?|insured (?:property|premises|home)|(?:property|address|home) (?:insured|covered)|residence premises|described location|situation)(?= ?:|$)/i,
    parseIdentifiers: parseAddress,
  },
  {
    kind: "person",
    labelPattern:
      /^(?:\d\. )?(?:(?:name of )?(?:the )?(?:policy ?holder|(?:named )?insured|life (?:assured|insured))(?:['’]s)?(?: name)?|insured (?:person|people|travell?er)|(?:person|people|member)s? (?:insured|covered)|(?:lead )?travell?er|member|who is covered)(?:s|\(s\))?(?= ?:|$)/i,
    parseIdentifiers: (text) => text.split(NAME_SEPARATOR_PATTERN).flatMap(parsePersonName),
  },
  {
    kind: "device",
    labelPattern: /\b(?:imei(?: ?\/ ?serial)?|serial)(?: (?:number|no)\b)?/i,
    parseIdentifiers: (text) =>
      matchIdentifier(IMEI_PATTERN.test(text) ? IMEI_PATTERN : SERIAL_NUMBER_PATTERN, text),
  },
  {
    kind: "device",
    labelPattern:
      /^(?:(?:insured|covered|your) (?:device|handset|gadget)|(?:insured|covered) phone|device|handset|gadget)(?= ?:|$)/i,
    parseIdentifiers: (text) => matchIdentifier(DEVICE_MODEL_PATTERN, text),
  },
];

/** Each kind of subject comes from the first document that names one, since an amendment can replace a car. */
export function extractSubjects(documents: SourceDocument[]): InsuredSubject[] {
  const subjects = new Map<string, InsuredSubject>();
  for (const { personalPages } of documents) {
    const knownKinds = new Set([...subjects.values()].map((subject) => subject.kind));
    for (const subject of [
      ...findLabelledSubjects(personalPages),
      ...personalPages.flatMap(findVehicleIds),
    ]) {
      const key = `${subject.kind}/${subject.identifier}`;
      if (!knownKinds.has(subject.kind) && !subjects.has(key)) subjects.set(key, subject);
    }
  }
  return [...subjects.values()];
}

function findLabelledSubjects(pages: SourcePage[]): InsuredSubject[] {
  return SUBJECT_RULES.flatMap(({ kind, labelPattern, parseIdentifiers }) =>
    [
      ...findLabelledTexts(pages, labelPattern, (text) =>
        parseIdentifiers(text).length > 0 ? text : null,
      ),
      ...findColumnTexts(pages, labelPattern),
    ].flatMap(({ value, quote }) =>
      parseIdentifiers(value).map((identifier) => ({ kind, identifier, quote })),
    ),
  );
}

function findVehicleIds(page: SourcePage): InsuredSubject[] {
  const vehicleIds = [...page.span.text.matchAll(VEHICLE_ID_PATTERN)].map(({ 0: text, index }) => ({
    text,
    startOffset: index,
    endOffset: index + text.length,
  }));
  return labelValues(page, vehicleIds).map(({ value, sentence, row }) => ({
    kind: "vehicle",
    identifier: value.text.replace(" ", ""),
    quote: buildFieldQuote(page, sentence, { row: row.label }),
  }));
}

function matchIdentifier(pattern: RegExp, text: string): string[] {
  const [match] = pattern.exec(text) ?? [];
  return match ? [match.toUpperCase().replace(NON_ALPHANUMERIC_PATTERN, "")] : [];
}

/** The number and the street's first word identify an address however the rest is abbreviated. */
function parseAddress(text: string): string[] {
  const parts = (STREET_PATTERN.exec(text) ?? HOUSE_NAME_PATTERN.exec(text))?.slice(1);
  return parts ? [normalizeWords(parts.join(" "))] : [];
}

/** The initial and the last name identify a person however the first names are printed. */
function parsePersonName(text: string): string[] {
  const [name] = PERSON_NAME_PATTERN.exec(text.replace(PERSON_TITLE_PATTERN, "")) ?? [];
  if (!name || LABEL_WORD_PATTERN.test(name)) return [];
  return [normalizeWords(`${name.charAt(0)} ${name.split(" ").at(-1)}`)];
}

function normalizeWords(text: string): string {
  return text.toUpperCase().replace(NON_ALPHANUMERIC_PATTERN, " ").trim();
}
