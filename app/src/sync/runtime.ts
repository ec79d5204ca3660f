import type { Me, NewOrganisation, Session, SignIn, Tokens } from '@hqms/domain/people';
import { isSameValue } from '@hqms/domain/records';
import { ApiClient, exchange, Failure } from '../api';
import {
  createAppStore,
  linkSlice,
  queueSlice,
  sessionSlice,
  type Preferences,
  type SessionState,
} from '../redux';
import { CACHE, layoutOf } from './layout';
import { eraseCachedPhotos } from './photos';
import type { Platform } from './platform';
import { checkedAddress } from './serverAddress';
import { takingTurns } from './turns';
import { Workspace, type Member } from './workspace';

type Remembered = Pick<SessionState, 'server' | 'me' | 'preferences'>;

const DEVICE = 'device';

const isMember = (me: Me): me is Member => me.membership !== null && me.organisation !== null;

const storageFailure = (cause: unknown): never => {
  throw new Failure('storageFull', { cause });
};

/** The app's one long-lived object: who is signed in to which server, and their open workspace. */
export class Runtime {
  readonly store = createAppStore();
  workspace: Workspace | null = null;
  private client: ApiClient | null = null;
  private readonly inTurn = takingTurns();

  constructor(private readonly platform: Platform) {}

  private get state(): SessionState {
    return this.store.getState().session;
  }

  /** Needs no connection. `steal` takes over from another browser tab. */
  start({ steal = false } = {}): Promise<void> {
    const { disk, vault, tabLock, homeServer } = this.platform;
    return this.inTurn(async () => {
      const [row] = await disk.read(DEVICE);
      const {
        server = null,
        me = null,
        preferences,
      } = (row ? JSON.parse(row[1]) : {}) as Partial<Remembered>;
      this.set({ server: homeServer ?? server, preferences: { ...this.state.preferences, ...preferences } });
      const onLost = (): void => void this.stop('otherTab');
      if (!(await tabLock.acquire({ steal, onLost }))) return this.set({ phase: 'otherTab' });

      // The keychain outlives a reinstall, so tokens count only beside the record of their sign-in.
      const secret = me && (await vault.read());
      if (!me || !secret) return this.leave({ expired: false });
      this.connect(JSON.parse(secret) as Tokens);
      await this.enter(me);
    }).catch(() => this.set({ phase: 'storageFailed' }));
  }

  /** Lets go of the device's data without signing out. */
  stop(phase: 'starting' | 'otherTab' = 'starting'): Promise<void> {
    return this.inTurn(async () => {
      this.client?.close();
      this.client = null;
      await this.closeWorkspace({ phase });
    });
  }

  /** Null asks for the address again. Only while nobody is signed in. */
  async setServer(address: string | null): Promise<void> {
    const server = address === null ? this.platform.homeServer : await checkedAddress(address, this.platform);
    await this.inTurn(async () => {
      if (this.client) return;
      await this.remember({ server });
      this.set({ server, phase: server ? 'signedOut' : 'needsServer' });
    });
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    this.set({ preferences: { ...this.state.preferences, ...changes } });
    return this.inTurn(() => this.remember({}));
  }

  async signIn(body: SignIn): Promise<void> {
    const request = { method: 'POST', path: '/auth/session', body } as const;
    const session = await exchange<Session>(this.platform.transport, this.state.server ?? '', request);
    const { accessToken, refreshToken, ...me } = session;
    await this.inTurn(async () => {
      await this.leave({ expired: this.state.expired });
      // In this order, so that a crash between the two never pairs these tokens with another user.
      await this.remember({ me });
      await this.platform.vault.write(JSON.stringify({ accessToken, refreshToken })).catch(storageFailure);
      this.connect({ accessToken, refreshToken });
      await this.enter(me);
    });
  }

  async setUp(body: NewOrganisation): Promise<void> {
    try {
      await this.client?.request({ method: 'POST', path: '/organisation', body });
    } catch (error) {
      // The organisation may exist although its reply was lost.
      await this.reloadMe().catch(() => undefined);
      if (this.state.phase !== 'ready') throw error;
    }
    await this.reloadMe();
  }

  async reloadMe(): Promise<void> {
    const { client } = this;
    const me = await client?.request<Me>({ method: 'GET', path: '/me', headers: { Background: 'true' } });
    await this.inTurn(async () => {
      if (!me || client !== this.client || isSameValue(me, this.state.me)) return;
      await this.enter(me);
      // The cache that a change of role drops must leave the disk before the new role reaches it.
      await this.workspace?.journal.flush();
      await this.remember({ me });
    });
  }

  /** Erases the cache. The queue and drafts stay for this user's return. */
  signOut(): Promise<void> {
    return this.inTurn(() => {
      void this.client?.revoke();
      return this.leave({ expired: false });
    });
  }

  private connect(tokens: Tokens): void {
    const { transport, vault } = this.platform;
    const client: ApiClient = new ApiClient(transport, this.state.server ?? '', tokens, {
      onTokens: (next) =>
        this.inTurn(() =>
          this.client === client ? vault.write(JSON.stringify(next)).catch(storageFailure) : undefined,
        ),
      onSignInEnded: () =>
        void this.inTurn(() => (this.client === client ? this.leave({ expired: true }) : undefined)),
      onReachable: (online) => {
        if (online !== this.store.getState().link.online)
          this.store.dispatch(linkSlice.actions.changed({ online }));
      },
    });
    this.client = client;
  }

  private async enter(me: Me): Promise<void> {
    const { platform, store, client } = this;
    if (!isMember(me) || !client) {
      await this.closeWorkspace({ me, phase: me.needsSetup ? 'needsSetup' : 'noMembership', expired: false });
      return this.eraseCache();
    }
    if (this.workspace) {
      this.workspace.adopt(me);
      return this.set({ me });
    }
    const layout = layoutOf(this.state.server ?? '', me.membership.userId);
    const workspace = new Workspace({ platform, store, client, layout, me, reloadMe: () => this.reloadMe() });
    await workspace.open();
    this.workspace = workspace;
    this.set({ me, phase: 'ready', expired: false });
  }

  private async leave({ expired }: { expired: boolean }): Promise<void> {
    const wasSignedIn = this.client !== null;
    this.client?.close();
    this.client = null;
    await this.closeWorkspace(wasSignedIn ? { phase: 'starting' } : {});
    await this.platform.vault.write(null);
    await this.eraseCache();
    await this.remember({ me: null }).catch(() => undefined);
    this.set({ me: null, expired, phase: this.state.server ? 'signedOut' : 'needsServer' });
  }

  private async closeWorkspace(next: Partial<SessionState>): Promise<void> {
    const { workspace } = this;
    this.workspace = null;
    this.set(next);
    await workspace?.close();
    this.store.dispatch(queueSlice.actions.loaded([]));
  }

  private async eraseCache(): Promise<void> {
    await this.platform.disk.erase(`${CACHE}/`);
    await eraseCachedPhotos(this.platform.photos);
  }

  private remember(changes: Partial<Remembered>): Promise<void> {
    const { server, me, preferences } = { ...this.state, ...changes };
    return this.platform.disk
      .write([[DEVICE, JSON.stringify({ server, me, preferences })]])
      .catch(storageFailure);
  }

  private set(changes: Partial<SessionState>): void {
    this.store.dispatch(sessionSlice.actions.changed(changes));
  }
}
