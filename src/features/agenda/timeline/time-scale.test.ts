import { getInitialScrollOffset } from './time-scale';

const SCALE = { hourHeight: 100, height: 1000 };

test.each([
  ['starts at the top for the first hour', 50, 0],
  ['starts on the whole hour before the target', 280, 100],
  ['stays on a whole hour near the end', 900, 500],
  ['reaches the end when only that shows the target', 980, 550],
])('the timeline %s', (_title, targetOffset, expectedOffset) => {
  expect(getInitialScrollOffset(SCALE, targetOffset, 450)).toBe(expectedOffset);
});
