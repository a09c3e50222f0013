import { inspectDocument } from "../inspect-document.ts";
import { renderPage } from "../render-page.ts";
import { serveTasks } from "../pool/serve-tasks.ts";

const tasks = { inspectDocument, renderPage };
export type RequestTasks = typeof tasks;

serveTasks(tasks);
