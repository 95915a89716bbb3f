import type { SwipeDirection } from '@campus/contract';

/** What a released drag means: a swipe if it went far, or ended in a flick the same way. */
export function swipeVerdict(travel: number, velocity: number, width: number): SwipeDirection | null {
  'worklet';
  const distance = Math.abs(travel);
  const onward = velocity * Math.sign(travel);
  const isFar = distance > 0.28 * width;
  const isFlick = distance > 24 && onward > 650;
  if (!isFar && !isFlick) return null;
  return travel > 0 ? 'right' : 'left';
}

/** A tap on the photo's left or right quarter turns it back or on; any other tap gives 0. */
export function photoStepOf(
  { x, y }: { x: number; y: number },
  cardWidth: number,
  photoHeight: number,
): -1 | 0 | 1 {
  if (y > photoHeight) return 0;
  if (x < cardWidth / 4) return -1;
  return x > (cardWidth * 3) / 4 ? 1 : 0;
}
