import { createClient, type Client } from '@/api/client';
import type { Pace } from '@/api/pace';
import { LocalPushGateway, type PushGateway } from '@/api/pushGateway';
import type { Device } from '@/types/device';
import { Connection } from './connection';
import { accountPrefix } from './persistence';
import { PhotoLocker } from './queue/photoLocker';
import { QueueShelf } from './queue/shelf';
import { WriteQueue } from './queue/writeQueue';
import { localPhotosOf } from './queue/writes';
import { serverCache } from './cache/base';
import { openStore, type AppStore } from './store';

/** Everything that runs for one account. Nothing in it is shared with another. */
export interface Runtime {
  accountId: string;
  store: AppStore;
  client: Client;
  queue: WriteQueue;
  photos: PhotoLocker;
  push: PushGateway;
  /** Writes the state to disk now. */
  flush: () => Promise<void>;
  /** Stops; with `wipe`, also removes all that the account stored on this device. */
  close: (options?: { wipe: boolean }) => Promise<void>;
}

export async function openRuntime(accountId: string, device: Device, pace: Pace): Promise<Runtime> {
  const client = createClient({
    serverUrl: device.serverUrl,
    pace,
    getToken: () => store.getState().session.token,
    onOutcome: (failure, token) => connection.noteOutcome(failure, token),
  });
  const { store, persistor } = await openStore(accountId, device.disk, client);
  const push = new LocalPushGateway(device.notifier);
  const connection: Connection = new Connection({ device, pace, store, push, onChance: () => queue.wake() });
  const photos = new PhotoLocker(accountId, device, store, client);
  const shelf = new QueueShelf(accountId, device, store);
  const queue = new WriteQueue(shelf, { store, client, socket: connection.socket, photos }, pace);

  await shelf.read();
  const draftPhotos = store.getState().choices.postDraft?.photoUrls ?? [];
  void photos.sweep([...draftPhotos, ...shelf.items.flatMap(({ write }) => localPhotosOf(write))]);
  connection.start();

  const flush = async (): Promise<void> => void (await persistor.flush());
  const watchers = [
    device.siblings.listen((news) => news === 'queue' && void queue.reload()),
    device.watchForeground((inFront) => !inFront && void flush()),
  ];

  async function close({ wipe } = { wipe: false }): Promise<void> {
    watchers.forEach((unsubscribe) => unsubscribe());
    persistor.pause();
    connection.stop();
    await Promise.all([queue.stop(), flush()]);
    store.dispatch(serverCache.util.resetApiState());
    if (!wipe) return;
    const keys = (await device.disk.getAllKeys()).filter((key) => key.startsWith(accountPrefix(accountId)));
    await Promise.all([photos.wipe(), ...keys.map((key) => device.disk.removeItem(key))]);
  }

  return { accountId, store, client, queue, photos, push, flush, close };
}
