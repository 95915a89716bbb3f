import type { NotificationTarget, Notifier } from '@/types/device';
import { showToast } from '../prompts';

const listeners = new Set<(target: NotificationTarget) => void>();

/** In a browser, a notification is a banner inside the page. */
export const notifier: Notifier = {
  allow: () => Promise.resolve(true),
  show: ({ title, body, target }) =>
    showToast(`${title}: ${body}`, () => listeners.forEach((listener) => listener(target))),
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
