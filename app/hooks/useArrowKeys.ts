export type ArrowActions = Partial<Record<'ArrowLeft' | 'ArrowRight' | 'ArrowDown' | 'ArrowUp', () => void>>;

/** Runs an action for each arrow key. Only the web build has keys. */
export function useArrowKeys(_actions: ArrowActions | null): void {}
