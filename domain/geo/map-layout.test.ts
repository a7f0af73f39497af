import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doBoxesOverlap, isInView, selectLabels, spreadBoxes } from './map-layout';

const VIEW = { width: 360, height: 400 };
const MARKER = { x: 0, y: 0, width: 52, height: 58 };
const box = fc.record({
  x: fc.integer({ min: -250, max: 250 }),
  y: fc.integer({ min: -250, max: 250 }),
  width: fc.integer({ min: 10, max: 150 }),
  height: fc.integer({ min: 10, max: 60 }),
  maxShiftPx: fc.integer({ min: 0, max: 80 }),
});

function hasOverlap(boxes) {
  return boxes.some((first, index) =>
    boxes.slice(index + 1).some((second) => doBoxesOverlap(first, second)),
  );
}

test('selected labels are whole and touch neither each other nor a marker', () => {
  fc.assert(
    fc.property(fc.array(box, { maxLength: 80, size: 'max' }), box, (labels, marker) => {
      const selected = selectLabels(labels, [marker], VIEW);
      expect(hasOverlap([marker, ...selected])).toBe(false);
      expect(selected.every((label) => isInView(label, VIEW))).toBe(true);
    }),
  );
});

test('the earlier of two colliding labels is kept', () => {
  const city = { x: 0, y: 0, width: 80, height: 20, maxShiftPx: 80 };
  expect(selectLabels([city, { ...city, x: 30 }], [], VIEW)).toEqual([city]);
});

test('a town under a marker is named beside it', () => {
  const town = { x: 0, y: 0, width: 80, height: 20, maxShiftPx: 48 };
  expect(selectLabels([town], [MARKER], VIEW)).toEqual([{ ...town, y: -48 }]);
});

test('markers with room keep their true positions', () => {
  const markers = [MARKER, { ...MARKER, x: 100 }];
  expect(spreadBoxes(markers, VIEW)).toEqual(markers);
});

test('twelve markers at one address are spread clear of each other', () => {
  const spread = spreadBoxes(Array(12).fill(MARKER), VIEW);
  expect(hasOverlap(spread)).toBe(false);
});

test('no marker is dropped when the view is too crowded to spread them', () => {
  expect(spreadBoxes(Array(100).fill(MARKER), VIEW)).toHaveLength(100);
});
