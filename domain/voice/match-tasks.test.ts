import { describe, expect, it } from 'vitest';

import { findNamedTasks } from './match-tasks';

const TASK_LABELS = [
  'Replace front brake pads',
  'Replace rear brake pads',
  'Mount and balance 4 tires',
  'Torque lug nuts',
  'Replace battery',
];

describe('findNamedTasks', () => {
  it.each([
    ['an inflected verb', 'torqued the lug nuts', [3]],
    ['a near miss', 'mounted the tyres', [2]],
    ['the closer of two similar tasks', 'replaced the rear pads', [1]],
    ['two tasks', 'replaced the battery and torqued the nuts', [3, 4]],
    ['an ambiguous note', 'replaced the brake pads', []],
    ['a shared verb alone', 'replaced the wipers', []],
    ['a negated clause', "balanced the tires but didn't torque the lug nuts", [2]],
  ])('handles %s', (_, note, expected) => {
    expect(findNamedTasks(note, 'en', TASK_LABELS)).toEqual(expected);
  });
});
