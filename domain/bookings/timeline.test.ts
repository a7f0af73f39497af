import { expect, test } from 'vitest';
import { listTimelineEntries } from './timeline';

function listStatuses(history, installPlace) {
  const statusHistory = history.map((status, at) => ({ status, at }));
  const entries = listTimelineEntries({ status: history.at(-1), statusHistory, installPlace });
  return entries.map(({ status }) => status);
}

test('work at the shop has no drive', () => {
  expect(listStatuses(['booked'], 'shop')).toEqual(['booked', 'in_progress', 'completed']);
});

test('a paused job has only completion ahead', () => {
  const history = ['booked', 'en_route', 'in_progress', 'paused'];
  expect(listStatuses(history, 'home')).toEqual([...history, 'completed']);
});

test('a cancelled job has nothing ahead', () => {
  expect(listStatuses(['booked', 'cancelled'], 'home')).toEqual(['booked', 'cancelled']);
});
