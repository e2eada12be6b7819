import { findTouchedFrameIndex, getDropPosition } from './drag-target';

const METRICS = {
  columnWidth: 100,
  columnCount: 3,
  height: 1000,
  stepHeight: 25,
};
const FRAME = { left: 100, top: 110, width: 100, height: 50 };

test.each([
  ['snaps to the nearest step', { x: 0, y: 60 }, { columnIndex: 1, top: 175 }],
  [
    'keeps an off-step time in a sideways drag',
    { x: 60, y: 5 },
    { columnIndex: 2, top: 110 },
  ],
  ['stops at the top left', { x: -900, y: -900 }, { columnIndex: 0, top: 0 }],
  [
    'stops at the bottom right',
    { x: 900, y: 2000 },
    { columnIndex: 2, top: 950 },
  ],
])('a drop %s', (_title, distance, expectedPosition) => {
  expect(getDropPosition(METRICS, FRAME, distance)).toEqual(expectedPosition);
});

test.each([
  [93, -1],
  [95, 0],
  [133, 1],
  [169, 1],
  [171, -1],
])(
  'a tap at %i beside two adjacent short blocks finds index %i',
  (y, expectedIndex) => {
    const frames = [100, 132].map((top) => ({ ...FRAME, top, height: 32 }));

    expect(findTouchedFrameIndex(frames, { x: 150, y })).toBe(expectedIndex);
  },
);
