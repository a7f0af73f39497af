import type { RequestCategory } from '../requests/categories';
import type { JobTask } from './job-work';

export type StandardTaskId =
  | 'inspectCar'
  | 'mountTires'
  | 'balanceWheels'
  | 'repairPuncture'
  | 'torqueLugNuts'
  | 'setPressures'
  | 'doAgreedWork'
  | 'testResult';

const TIRE_TASK_IDS: StandardTaskId[] = [
  'mountTires',
  'balanceWheels',
  'torqueLugNuts',
  'setPressures',
];
const DEFAULT_TASK_IDS: StandardTaskId[] = ['inspectCar', 'doAgreedWork', 'testResult'];
const TASK_IDS_BY_CATEGORY: Partial<Record<RequestCategory, StandardTaskId[]>> = {
  tire_replacement: TIRE_TASK_IDS,
  flat_repair: ['repairPuncture', 'torqueLugNuts', 'setPressures'],
  wheel_service: ['doAgreedWork', 'torqueLugNuts', 'setPressures'],
  brakes: ['inspectCar', 'doAgreedWork', 'torqueLugNuts', 'testResult'],
  inspection: ['inspectCar'],
};

interface TaskSource {
  category: RequestCategory;
  hasTires: boolean;
  /** What a service page promises. Where it has items, they are the checklist. */
  included: string[];
}

export function createJobTasks({ category, hasTires, included }: TaskSource): JobTask[] {
  if (included.length > 0) {
    return included.map((label, index) => ({ id: `included-${index}`, label, done: false }));
  }
  const taskIds = hasTires ? TIRE_TASK_IDS : (TASK_IDS_BY_CATEGORY[category] ?? DEFAULT_TASK_IDS);
  return taskIds.map((id) => ({ id, label: '', done: false }));
}
