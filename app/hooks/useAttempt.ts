import { useRef, useState } from 'react';
import type { Failure } from '@/api/client';
import type { Write } from '@/storage/queue/writes';
import { showToast } from '@/utils/prompts';
import { useRuntime } from './useRuntime';

const UNEXPECTED: Failure = { code: 'internal', message: 'Something went wrong. Try again.' };

/** RTK Query gives our own failures, or a thrown error's remains. */
export function failureOf(error: unknown): Failure {
  return typeof error === 'object' && error && 'code' in error && !('stack' in error)
    ? (error as Failure)
    : UNEXPECTED;
}

/** Waits for a mutation. Gives its reply, or reports the failure and gives undefined. */
export async function attempt<Reply>(
  mutation: { unwrap: () => Promise<Reply> },
  onFailure: (failure: Failure) => void = ({ message }) => showToast(message),
): Promise<Reply | undefined> {
  try {
    return await mutation.unwrap();
  } catch (error) {
    onFailure(failureOf(error));
    return undefined;
  }
}

/** Runs one task at a time, so that a double tap does a thing once. */
export function useBusy(): [boolean, (task: () => unknown) => Promise<void>] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(task: () => unknown): Promise<void> {
    if (running.current) return;
    const work = task();
    if (!(work instanceof Promise)) return;
    setBusy((running.current = true));
    await work.finally(() => setBusy((running.current = false)));
  }

  return [busy, run];
}

/** Queues a write. Gives true once it is stored; if the device can't store it, says so and gives false. */
export function useEnqueue(): (write: Write) => Promise<boolean> {
  const { queue } = useRuntime();
  return (write) =>
    queue.add(write).then(
      () => true,
      () => {
        showToast('This couldn’t be saved. Free some space on your device and try again.');
        return false;
      },
    );
}
