import { parseISO } from "date-fns";
import { getLocales } from "expo-localization";

const DATE_STYLES = {
  /** 14 Aug */
  dayMonth: { day: "numeric", month: "short" },
  /** 14 August */
  dayMonthLong: { day: "numeric", month: "long" },
  /** 14 Aug 2027 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** Aug */
  month: { month: "short" },
  /** 9:00 */
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export const NO_BREAK_SPACE = "\u00A0";

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

function formatCurrency(
  amount: number,
  currency: string | null,
  fractionDigitCount: number,
): string {
  return new Intl.NumberFormat(getDeviceLocale(), {
    ...(currency && { style: "currency", currency }),
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(amount);
}

/** Formats a limit, an excess or a saving: a whole amount has no decimals ("£100"). */
export function formatMoney(amount: number, currency: string | null): string {
  return formatCurrency(amount, currency, Number.isInteger(amount) ? 0 : 2);
}

/** Formats a premium, always with decimals so that a column of prices aligns ("£21.00"). */
export function formatPrice(amount: number, currency: string | null): string {
  return formatCurrency(amount, currency, 2);
}

/** `isoDate` is a calendar date (`YYYY-MM-DD`), which no time zone shifts, or an ISO instant. */
export function formatDate(isoDate: string, style: keyof typeof DATE_STYLES = "medium"): string {
  return new Intl.DateTimeFormat(getDeviceLocale(), DATE_STYLES[style]).format(parseISO(isoDate));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  const formatter = new Intl.NumberFormat(getDeviceLocale(), { maximumFractionDigits: 1 });
  return `${formatter.format(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}

/** Joins the parts of a caption with a middle dot, leaving out absent ones. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinList(parts: string[]): string {
  return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}

/** Shortens a name inside a longer line, where `numberOfLines` would cut the end of the line instead. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}

export function preventWrapping(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}
