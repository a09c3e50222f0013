import { countPdfPages } from "../pdf/pdfium.ts";
import { readTextLayer } from "../pdf/read-text-layer.ts";
import { serveTasks } from "../pool/serve-tasks.ts";

const tasks = { countPdfPages, readTextLayer };
export type TextLayerTasks = typeof tasks;

serveTasks(tasks);
