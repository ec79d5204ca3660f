import { localDay, toInstant, type Instant } from '@hqms/domain/calendar';
import type { Me, Organisation, Pulse } from '@hqms/domain/people';
import { isSameValue, type Id, type Membership, type Occasion, type Viewpoint } from '@hqms/domain/records';
import { isRefusal, type ApiClient } from '../api';
import {
  initialLink,
  linkSlice,
  type AppStore,
  type Change,
  type LinkState,
  type QueueEntry,
  type Values,
} from '../redux';
import { Cache } from './cache';
import { Chains } from './chains';
import { keepMine, takeTheirs } from './conflicts';
import { Drafts } from './drafts';
import { discard, enqueue, type WriteOptions } from './enqueue';
import { Journal } from './journal';
import { CACHE, CACHE_FORMAT, type Layout } from './layout';
import { Outbox } from './outbox';
import type { Parts } from './parts';
import { eraseCachedPhotos, Photos } from './photos';
import type { Platform } from './platform';
import { Reads } from './reads';
import { Records } from './records';
import { Sender } from './sender';
import { Topics } from './topics';
import { takingTurns } from './turns';

export type Member = Me & { membership: Membership; organisation: Organisation };

export type Choice = 'keepMine' | 'takeTheirs' | 'retry' | 'discard';

interface Facts {
  format: number;
  databaseId: Id | null;
  /** The server's clock less the device's, in milliseconds. */
  clockOffset: number;
  lastSyncAt: Instant | null;
}

export interface WorkspaceSetting {
  platform: Platform;
  store: AppStore;
  client: ApiClient;
  layout: Layout;
  me: Member;
  /** Asks the server who the user now is, which may close this workspace. */
  reloadMe: () => Promise<void>;
}

/** One user's data on one device: cache, queue, drafts and photos. */
export class Workspace implements Parts {
  readonly topics = new Topics();
  readonly records = new Records(this.topics);
  readonly inTurn = takingTurns();
  readonly userId: Id;
  readonly client: ApiClient;
  readonly store: AppStore;
  readonly journal: Journal;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly chains: Chains;
  readonly photos: Photos;
  readonly drafts: Drafts;
  readonly reads: Reads;
  readonly sender: Sender;
  readonly newId: () => Id;

  private me: Member;
  private facts: Facts = { format: CACHE_FORMAT, databaseId: null, clockOffset: 0, lastSyncAt: null };
  /** The server's cursor when all on screen was last read. Null when it must be read in any case. */
  private cursor: string | null = null;
  private polledOn = '';
  private day = { asked: '', today: '' };
  private closed = false;

  constructor(private readonly setting: WorkspaceSetting) {
    const { platform, store, client, layout, me } = setting;
    this.me = me;
    this.userId = me.membership.userId;
    this.client = client;
    this.store = store;
    this.newId = platform.newId;
    this.journal = new Journal(platform.disk, (stored) => {
      if (store.getState().link.storageFull === stored) this.report({ storageFull: !stored });
    });
    this.cache = new Cache(this.records, this.journal, layout.records, platform.now);
    this.outbox = new Outbox(store, this.journal, layout.entries, this.records, this.topics);
    this.chains = new Chains(this.journal, layout.chains);
    this.photos = new Photos(platform.photos, layout.queuedPhotos, client, this.topics);
    this.drafts = new Drafts(this.journal, layout.drafts);
    this.reads = new Reads(this, layout.reads);
    this.sender = new Sender(this, () => (this.cursor = null));
  }

  async open(): Promise<void> {
    const { platform, layout } = this.setting;
    const facts = (await this.journal.load<Facts>(layout.facts))[0]?.[1];
    if (facts?.format === CACHE_FORMAT) this.facts = facts;
    else await platform.disk.erase(`${CACHE}/`);
    this.report({ ...initialLink, lastSyncAt: this.facts.lastSyncAt });
    this.journal.stage(layout.facts, this.facts);

    await Promise.all([this.cache.load(), this.reads.load(), this.outbox.load(), this.drafts.load()]);
    const isWaiting = (id: Id): boolean => this.outbox.countAbout(id) > 0;
    const drafted = this.drafts.keys();
    await this.chains.load((id) => isWaiting(id) || drafted.some((key) => key.endsWith(id)));
    if (this.store.getState().link.unreadable === 0) await this.photos.sweep(isWaiting);
    this.adopt(this.me);
  }

  async close(): Promise<void> {
    await this.inTurn(() => this.sender.close());
    await this.journal.close();
    this.closed = true;
    this.reads.queries.clear();
  }

  get actor(): Membership {
    return this.me.membership;
  }

  get organisation(): Organisation {
    return this.records.get<Organisation>('organisation', this.me.organisation.id) ?? this.me.organisation;
  }

  /** The time by the server's clock, as far as the device knows it. */
  readonly now = (): Instant => toInstant(this.setting.platform.now() + this.facts.clockOffset);

  viewpoint(): Viewpoint {
    const { timeZone } = this.organisation;
    const now = this.now();
    // Finding the day in a zone is slow, every list asks, and a day turns only on a whole minute.
    const asked = `${now.slice(0, 'YYYY-MM-DDThh:mm'.length)} ${timeZone}`;
    if (this.day.asked !== asked) this.day = { asked, today: localDay(now, timeZone) };
    return { actor: this.actor, timeZone, today: this.day.today };
  }

  occasion(): Occasion {
    const now = this.now();
    const { id: orgId, weekend } = this.organisation;
    return { ...this.viewpoint(), orgId, weekend, at: now, now, newId: this.newId };
  }

  /** Runs `describe` once every earlier write shows, and resolves when what it pushed is on disk. */
  write<T>(describe: (changes: Change[], occasion: Occasion) => T, options?: WriteOptions): Promise<T> {
    return this.inTurn(async () => {
      const changes: Change[] = [];
      const result = describe(changes, this.occasion());
      await enqueue(this, changes, options);
      return result;
    });
  }

  /** Does nothing if the entry has moved on since the user saw it. A retry may add `amendments` to the body. */
  decide(seen: QueueEntry, choice: Choice, amendments?: Values): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.outbox.at(seen.seq);
      if (entry?.id !== seen.id) return;
      if (entry.state === 'conflict') {
        if (choice === 'keepMine') await keepMine(this, entry);
        if (choice === 'takeTheirs') await takeTheirs(this, entry);
      } else if (entry.state === 'parked' && choice === 'retry') {
        // Unamended, it keeps its key: an upload that was given up on may have arrived.
        const request = amendments && { id: this.newId(), body: { ...entry.body, ...amendments } };
        await this.outbox.revise([{ ...entry, ...request, state: 'waiting', error: null }]);
      } else if (choice === 'discard' && (entry.state === 'parked' || this.outbox.isHeld(entry))) {
        await discard(this, entry);
      }
    });
  }

  adopt(me: Member): void {
    if (!isSameValue(me.membership, this.actor)) this.dropCache();
    else me = { ...me, membership: this.actor };
    this.me = me;
    this.cache.absorb('organisation', me.organisation, this.cache.tick());
  }

  /** Asks whether anything has changed, and if so reads again what is on screen. Resolves to whether it did. */
  poll(): Promise<boolean> {
    const { today } = this.viewpoint();
    if (today !== this.polledOn) {
      // What is overdue changes at midnight, although no record does.
      if (this.polledOn) this.topics.touch('organisation');
      this.polledOn = today;
      this.cursor = null;
    }
    return this.reads.inBackground(async () => {
      const { value: pulse } = await this.reads.ask<Pulse>('/pulse').catch(async (error: unknown) => {
        if (isRefusal(error, 'noMembership', 'forbidden')) await this.setting.reloadMe();
        throw error;
      });
      const { databaseId } = pulse;
      if (this.facts.databaseId !== null && this.facts.databaseId !== databaseId) this.dropCache();
      this.facts = {
        ...this.facts,
        databaseId,
        clockOffset: Date.parse(pulse.now) - this.setting.platform.now(),
      };

      const hasMoved = pulse.cursor !== this.cursor || this.reads.missed;
      if (hasMoved) {
        await this.setting.reloadMe();
        this.cursor = pulse.cursor;
        await this.reads.refresh();
      }
      if (!this.reads.missed && !this.outbox.next) this.facts.lastSyncAt = pulse.now;
      this.report({ lastSyncAt: this.facts.lastSyncAt });
      this.journal.stage(this.setting.layout.facts, this.facts);
      await this.journal.flush();
      return hasMoved;
    });
  }

  private dropCache(): void {
    this.cursor = null;
    this.cache.clear();
    this.reads.forget();
    void eraseCachedPhotos(this.setting.platform.photos).catch(() => undefined);
  }

  private report(link: Partial<LinkState>): void {
    if (!this.closed) this.store.dispatch(linkSlice.actions.changed(link));
  }
}
