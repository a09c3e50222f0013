import type { PolicySubtype, PolicyType } from "../../policy.types.ts";

/** A policy's subtype when it has one, else its type. */
export type Product = PolicyType | PolicySubtype;

/** What a category protects. `general` marks the exclusions that any policy can have. */
export type CoverageSubject =
  | "building"
  | "contents"
  | "possessions"
  | "vehicle"
  | "device"
  | "bicycle"
  | "pet"
  | "trip"
  | "person"
  | "liability"
  | "general";

export interface CoverageCategory {
  /** Names the subject and the peril: "phone_theft". */
  id: string;
  /** Short and in plain words. */
  title: string;
  /** The plain heading that groups the category in a long list. */
  topic: string;
  /** Importance to an owner, from 1 (a minor extra) to 10 (the reason for the policy). */
  weight: number;
  subject: CoverageSubject;
  /** True when the benefit pays a set sum on top of any other policy. */
  isFixedBenefit: boolean;
  /** True for a circumstance that policies exclude, such as war, as opposed to a benefit. */
  isCircumstance: boolean;
  /** The products in which `phrases` denote this category. */
  products: readonly Product[];
  /** Policy wording, matched on stems. */
  phrases: string[];
}

/** `phrases` is comma-separated. */
type CategoryRow = [id: string, title: string, weight: number, phrases: string];

/** The categories that share a subject, a topic and products. */
export interface CategoryGroup {
  subject: CoverageSubject;
  topic: string;
  products: readonly Product[];
  isFixedBenefit?: boolean;
  isCircumstance?: boolean;
  rows: CategoryRow[];
}
