import { KIND_BY_CATEGORY, type RequestCategory } from '../requests/categories';

const WHEEL_OFF_REPAIRS: RequestCategory[] = ['brakes', 'steering_suspension'];

export function needsWheelLockKey(category: RequestCategory): boolean {
  return KIND_BY_CATEGORY[category] === 'tire' || WHEEL_OFF_REPAIRS.includes(category);
}
