import { useEffect } from 'react';
import type { ArrowActions } from './useArrowKeys';

export function useArrowKeys(actions: ArrowActions | null): void {
  useEffect(() => {
    function hear(event: KeyboardEvent): void {
      const action = actions?.[event.key as keyof ArrowActions];
      const isModified = event.altKey || event.metaKey || event.ctrlKey || event.repeat;
      if (!action || isModified || document.querySelector('[aria-modal="true"]')) return;
      event.preventDefault();
      action();
    }
    window.addEventListener('keydown', hear);
    return () => window.removeEventListener('keydown', hear);
  }, [actions]);
}
