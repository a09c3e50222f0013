import { recognizePage } from "../ocr/recognize-page.ts";
import { serveTasks } from "../pool/serve-tasks.ts";

const tasks = { recognizePage };
export type OcrTasks = typeof tasks;

serveTasks(tasks);
