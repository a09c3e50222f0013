import type { DocumentRejectionCode } from "../document-rejected-error.ts";

/** The functions that a child process serves. Input and output must survive structured cloning. */
export type TaskTable = Record<string, (input: never) => Promise<unknown>>;

export interface TaskRequest<Input = unknown> {
  name: string;
  input: Input;
}

export type TaskResponse<Output = unknown> =
  | { status: "completed"; output: Output }
  | { status: "rejected"; code: DocumentRejectionCode; message: string }
  | { status: "failed"; message: string };
