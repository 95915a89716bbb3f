import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

/** Seeded choices. */
export function dice(seed: number) {
  const generator = xoroshiro128plus(seed);
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  return {
    below,
    pick: <Item>(items: Item[]) => items[below(items.length)],
    /** One of the keys, each as likely as its weight. */
    weighted<Key extends string>(weights: Record<Key, number>) {
      const entries = Object.entries(weights) as [Key, number][];
      let left = below(entries.reduce((sum, [, weight]) => sum + weight, 0));
      return entries.find(([, weight]) => (left -= weight) < 0)![0];
    },
  };
}

export type Dice = ReturnType<typeof dice>;
