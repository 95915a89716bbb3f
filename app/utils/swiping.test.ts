import { swipeVerdict } from './swiping';

it.each([
  ['a long drag', 150, 0, 'right'],
  ['a long drag to the left', -150, 0, 'left'],
  ['a short flick', -40, -900, 'left'],
  ['a short, slow drag', 60, 200, null],
  ['a twitch', 10, 2000, null],
  ['a short drag that is flicked back', 60, -900, null],
  ['a long drag whose last frames stutter', 150, -900, 'right'],
])('judges %s', (_name, travel, velocity, verdict) => {
  expect(swipeVerdict(travel, velocity, 390)).toBe(verdict);
});
