import { useEffect, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';

const SETTLE_MS = 100;
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/** Cells are placed absolutely, so moving them changes nothing on screen. The focused one stays, to keep its focus. */
function sortCells(list: Element): void {
  const cells = [...list.querySelectorAll<HTMLElement>(':scope > [data-row]')];
  const sorted = [...cells].sort((a, b) => Number(a.dataset.row) - Number(b.dataset.row));
  if (sorted.every((cell, at) => cell === cells[at])) return;
  const anchor = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[anchor]?.before(...sorted.slice(0, anchor));
  sorted[anchor]?.after(...sorted.slice(anchor + 1));
}

type CellProps = Omit<ComponentProps<typeof View>, 'ref'> & { index: number; ref: RefObject<never> };

function OrderedCell({ index, ref, ...rest }: CellProps): ReactElement {
  useEffect(() => {
    const list = (ref.current as HTMLElement).parentElement;
    if (!list) return;
    clearTimeout(timers.get(list));
    timers.set(
      list,
      setTimeout(() => sortCells(list), SETTLE_MS),
    );
  }, [index, ref]);
  return <View ref={ref} {...rest} {...{ dataSet: { row: index } }} />;
}

/** FlashList recycles cells out of order, and a browser's Tab key and screen readers follow the document. */
export const IN_READING_ORDER = { CellRendererComponent: OrderedCell };
