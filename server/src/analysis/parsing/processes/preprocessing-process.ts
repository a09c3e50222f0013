import { preprocessPage } from "../preprocessing/preprocess-page.ts";
import { serveTasks } from "../pool/serve-tasks.ts";

const tasks = { preprocessPage };
export type PreprocessingTasks = typeof tasks;

serveTasks(tasks);
