export type SampleBlock =
  | { heading: string }
  | { subheading: string }
  | { paragraph: string }
  | { list: string[] }
  | { header?: string[]; rows: string[][] };

/** Starts on a new page and flows through as many columns and pages as it needs. */
interface SampleSection {
  columnCount: 1 | 2;
  blocks: SampleBlock[];
}

/**
 * One sample document. Insurers and people are invented, phone numbers come from Ofcom's ranges
 * for drama, and domains end in the reserved `.example`.
 */
export interface SampleContent {
  brand: string;
  brandColor: string;
  title: string;
  footer: string;
  sections: SampleSection[];
}
