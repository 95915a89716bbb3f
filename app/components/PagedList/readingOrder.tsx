import type { FlashListProps } from '@shopify/flash-list';

/** Props that make a list read from top to bottom. Phones' screen readers go by position, and need none. */
export const IN_READING_ORDER: Pick<FlashListProps<unknown>, 'CellRendererComponent'> = {};
