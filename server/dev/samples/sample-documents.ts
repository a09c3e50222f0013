import { createCarBookletContent } from "./content/car-booklet.ts";
import { createCarScheduleContent } from "./content/car-schedule.ts";
import { createContentsContent } from "./content/contents.ts";
import { createLongBookletContent } from "./content/long-booklet.ts";
import { createPetContent } from "./content/pet.ts";
import { createPhoneContent } from "./content/phone.ts";
import { createTravelContent, createTravelRenewalContent } from "./content/travel.ts";
import { renderPdf } from "./render-pdf.ts";
import type { SampleContent } from "./sample-content.ts";

export const SAMPLE_NAMES = [
  "travel",
  "travel-renewal",
  "phone",
  "contents",
  "car-schedule",
  "car-booklet",
  "pet",
] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

const CONTENT_FACTORIES: Record<SampleName, (today: Date) => SampleContent> = {
  travel: createTravelContent,
  "travel-renewal": createTravelRenewalContent,
  phone: createPhoneContent,
  contents: createContentsContent,
  "car-schedule": createCarScheduleContent,
  "car-booklet": createCarBookletContent,
  pet: createPetContent,
};

/** Renders a sample as a PDF whose policy period is set relative to `today`. */
export function renderSampleDocument(name: SampleName, today: Date): Promise<Buffer> {
  return renderPdf(CONTENT_FACTORIES[name](today));
}

/** Renders a dense booklet of exactly `pageCount` pages, for benchmarks. */
export function renderLongBooklet(pageCount: number): Promise<Buffer> {
  return renderPdf(createLongBookletContent(pageCount));
}
