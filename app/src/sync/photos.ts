import type { Id } from '@hqms/domain/records';
import { Failure, type ApiClient } from '../api';
import type { FilePart, PhotoStore } from '../device/contracts';
import { CACHE } from './layout';
import { queueTopic, type Topics } from './topics';

export type PhotoSize = 'thumb' | 'full';

const nameOf = (id: Id, size: PhotoSize): string => (size === 'full' ? id : `${id}-thumb`);

/** Photos that wait to be sent, and copies of those on the server. Nothing here is lost if tidying up fails. */
export class Photos {
  constructor(
    private readonly store: PhotoStore,
    private readonly queued: string,
    private readonly client: ApiClient,
    private readonly topics: Topics,
  ) {}

  async keep(id: Id, uri: string): Promise<void> {
    await this.store.keep(this.queued, id, uri).catch((cause: unknown) => {
      throw new Failure('storageFull', { cause });
    });
  }

  part(id: Id): Promise<FilePart | null> {
    return this.store.part(this.queued, id);
  }

  async sent(id: Id): Promise<void> {
    await this.store.move(this.queued, CACHE, id).catch(() => undefined);
    this.topics.touch(queueTopic(id));
  }

  async forget(id: Id): Promise<void> {
    await Promise.allSettled([
      this.store.remove(this.queued, id),
      this.store.remove(CACHE, nameOf(id, 'full')),
      this.store.remove(CACHE, nameOf(id, 'thumb')),
    ]);
  }

  /** Removes the files that a crash left without an entry. */
  async sweep(isWaiting: (id: Id) => boolean): Promise<void> {
    for (const id of await this.store.list(this.queued)) if (!isWaiting(id)) await this.forget(id);
  }

  /** A local address for the photo, which is fetched first if the device lacks it. */
  async uri(id: Id, size: PhotoSize, { background = false } = {}): Promise<string> {
    const name = nameOf(id, size);
    const held =
      (await this.store.uri(this.queued, id)) ??
      (await this.store.uri(CACHE, name)) ??
      (await this.store.uri(CACHE, id));
    if (held) return held;

    const bytes = await this.client.request<Uint8Array<ArrayBuffer>>({
      method: 'GET',
      path: `/attachments/${id}/content`,
      query: size === 'thumb' ? { size } : undefined,
      binary: true,
      headers: background ? { Background: 'true' } : undefined,
    });
    await this.store.save(CACHE, name, bytes).catch(() => undefined);
    const saved = await this.store.uri(CACHE, name);
    if (!saved) throw new Failure('storageFull');
    return saved;
  }
}

export async function eraseCachedPhotos(store: PhotoStore): Promise<void> {
  for (const name of await store.list(CACHE)) await store.remove(CACHE, name);
}
