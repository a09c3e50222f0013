import { inspectDocument } from "./inspect-document.ts";
import { countPdfPages } from "./pdf/pdfium.ts";
import { readTextLayer } from "./pdf/read-text-layer.ts";
import { serveTasks } from "./pool/serve-tasks.ts";
import { renderPage } from "./render-page.ts";

const tasks = { countPdfPages, inspectDocument, readTextLayer, renderPage };
export type DocumentTasks = typeof tasks;

serveTasks(tasks);
