import type { ServerFrame } from '@campus/contract';
import type { Failure } from '@/api/client';
import type { Pace } from '@/api/pace';
import type { LocalPushGateway } from '@/api/pushGateway';
import { LiveSocket } from '@/api/socket';
import type { Device, Unsubscribe } from '@/types/device';
import { applyFrame } from './liveUpdates';
import { accountEndpoints } from './cache/accountEndpoints';
import { itemsOf, serverCache, TAGS } from './cache/base';
import { ALL_CHATS, chatEndpoints } from './cache/chatEndpoints';
import { listingEndpoints } from './cache/listingEndpoints';
import { requestEndpoints } from './cache/requestEndpoints';
import { linkSlice } from './slices/linkSlice';
import { endsSession, sessionSlice, standingOf, type Standing } from './slices/sessionSlice';
import type { AppStore } from './store';

/** Keeps the lists fetched that badges, notifications and a start without a network rely on. */
function followOwnLists({ dispatch }: AppStore): Unsubscribe {
  const subscriptions = [
    dispatch(accountEndpoints.endpoints.me.initiate()),
    dispatch(accountEndpoints.endpoints.config.initiate()),
    dispatch(accountEndpoints.endpoints.badges.initiate()),
    dispatch(chatEndpoints.endpoints.chats.initiate(ALL_CHATS)),
    dispatch(requestEndpoints.endpoints.requests.initiate('incoming')),
    dispatch(requestEndpoints.endpoints.requests.initiate('outgoing')),
    dispatch(listingEndpoints.endpoints.myListings.initiate()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
}

interface ConnectionSetup {
  device: Device;
  pace: Pace;
  store: AppStore;
  push: LocalPushGateway;
  /** Hears that writes have a new chance of getting through. */
  onChance: () => void;
}

/** Keeps one account in touch with the server: the socket, what "offline" means, and catching up. */
export class Connection {
  readonly socket: LiveSocket;
  private standing: Standing = 'signedOut';
  private unfollow?: Unsubscribe;
  private watchers: Unsubscribe[] = [];
  private lateCatchUp?: ReturnType<typeof setTimeout>;

  constructor(private readonly setup: ConnectionSetup) {
    this.socket = new LiveSocket({
      serverUrl: setup.device.serverUrl,
      pace: setup.pace,
      onOpen: () => this.catchUp(),
      onFrame: (frame) => this.receive(frame),
      // A refused handshake looks like any lost line, so an HTTP call finds out which it was.
      onLost: () =>
        void setup.store.dispatch(
          accountEndpoints.endpoints.me.initiate(undefined, { subscribe: false, forceRefetch: true }),
        ),
    });
  }

  start(): void {
    const { device, store } = this.setup;
    this.watchers = [
      store.subscribe(() => this.followStanding()),
      device.watchNetwork((connected) => this.deviceChanged('connected', connected)),
      device.watchForeground((inFront) => this.deviceChanged('inFront', inFront)),
    ];
    this.followStanding();
  }

  stop(): void {
    this.watchers.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.lateCatchUp);
    this.unfollow?.();
    this.socket.use(null);
  }

  /** Learns from how a call ended whether the server is in reach and the session still good. */
  noteOutcome(failure: Failure | undefined, token: string | null): void {
    const { store } = this.setup;
    this.setReachable(failure?.code !== 'offline');
    if (failure && endsSession(failure) && token && token === store.getState().session.token) {
      store.dispatch(sessionSlice.actions.refused(failure));
    }
  }

  private setReachable(reachable: boolean): void {
    const { store, pace } = this.setup;
    if (reachable === store.getState().link.reachable || this.watchers.length === 0) return;
    store.dispatch(linkSlice.actions.changed({ reachable }));
    // Not at once: one call that always fails beside others that succeed would make a tight loop.
    if (reachable) this.lateCatchUp ??= setTimeout(() => this.catchUp(), 4 * pace.firstRetry);
  }

  private deviceChanged(what: 'connected' | 'inFront', value: boolean): void {
    const { store } = this.setup;
    if (store.getState().link[what] === value) return;
    store.dispatch(linkSlice.actions.changed({ [what]: value }));
    if (!value) return;
    this.socket.wake();
    this.catchUp();
  }

  private catchUp(): void {
    const { store, onChance } = this.setup;
    clearTimeout(this.lateCatchUp);
    this.lateCatchUp = undefined;
    store.dispatch(linkSlice.actions.caughtUp());
    store.dispatch(serverCache.util.invalidateTags([...TAGS]));
    onChance();
  }

  private followStanding(): void {
    const { store, onChance } = this.setup;
    const { session } = store.getState();
    const standing = standingOf(session);
    this.socket.use(standing === 'member' ? session.token : null);
    if (standing === this.standing) return;
    this.standing = standing;
    this.unfollow?.();
    this.unfollow = standing === 'member' ? followOwnLists(store) : undefined;
    onChance();
  }

  private receive(frame: ServerFrame): void {
    const { store, push } = this.setup;
    this.setReachable(true);
    store.dispatch(applyFrame(frame));
    const state = store.getState();
    push.announce(frame, {
      id: state.session.user?.id ?? '',
      openChatId: state.link.inFront ? state.link.openChatId : null,
      nameInChat: (id) =>
        itemsOf(chatEndpoints.endpoints.chats.select(ALL_CHATS)(state).data).find((chat) => chat.id === id)
          ?.other.displayName,
    });
  }
}
