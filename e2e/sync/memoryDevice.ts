import type { Disk, PhotoStore, Vault } from '../../app/src/device/contracts';
import type { Platform } from '../../app/src/sync';

/** A device's storage in memory. It outlives the app, which each `boot` starts anew. */
export class MemoryDevice {
  rows = new Map<string, string>();
  files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** What the camera and the picker have left, by address. */
  picked = new Map<string, Uint8Array<ArrayBuffer>>();
  secret: string | null = null;
  full = false;
  /** Called before each change to storage. It may `kill` the app, and then the change is not made. */
  beforeWrite = () => {};
  /** A write to the disk waits for this before it succeeds or fails. */
  diskDelay: Promise<unknown> | undefined;
  private life = { over: false };

  /** Stops the app dead: nothing that it was doing reaches storage or the network, or ever finishes. */
  kill() {
    this.life.over = true;
  }

  boot(world: Pick<Platform, 'transport' | 'newId' | 'homeServer'> & Partial<Platform>): Platform {
    this.kill();
    const life = (this.life = { over: false });
    const never = () => new Promise<never>(() => {});
    const reading = async <T>(read: () => T) => (life.over ? never() : read());
    const writing = async (grows: boolean, write: () => unknown) => {
      if (!life.over) this.beforeWrite();
      if (life.over) return never();
      if (grows && this.full) throw new Error('The disk is full.');
      write();
    };
    const under = (map: Map<string, unknown>, prefix: string) =>
      [...map.keys()].filter((key) => key.startsWith(prefix));

    const disk: Disk = {
      read: (prefix) =>
        reading(() => under(this.rows, prefix).map((key) => [key, this.rows.get(key)!] as const)),
      write: async (rows) => {
        if (this.diskDelay) await this.diskDelay;
        return writing(
          rows.some(([, value]) => value !== null),
          () =>
            rows.forEach(([key, value]) =>
              value === null ? this.rows.delete(key) : this.rows.set(key, value),
            ),
        );
      },
      erase: (prefix) =>
        writing(false, () => under(this.rows, prefix).forEach((key) => this.rows.delete(key))),
    };
    const vault: Vault = {
      read: () => reading(() => this.secret),
      write: (secret) => writing(false, () => (this.secret = secret)),
    };
    const photos: PhotoStore = {
      keep: (folder, name, uri) =>
        writing(true, () => this.files.set(`${folder}/${name}`, this.picked.get(uri)!)),
      save: (folder, name, bytes) => writing(true, () => this.files.set(`${folder}/${name}`, bytes)),
      uri: (folder, name) =>
        reading(() => (this.files.has(`${folder}/${name}`) ? `memory:${folder}/${name}` : null)),
      part: (folder, name) =>
        reading(() => {
          const bytes = this.files.get(`${folder}/${name}`);
          return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
        }),
      move: (from, to, name) =>
        writing(false, () => {
          this.files.set(`${to}/${name}`, this.files.get(`${from}/${name}`)!);
          this.files.delete(`${from}/${name}`);
        }),
      remove: (folder, name) => writing(false, () => this.files.delete(`${folder}/${name}`)),
      list: (folder) =>
        reading(() => under(this.files, `${folder}/`).map((key) => key.slice(folder.length + 1))),
    };
    return {
      disk,
      vault,
      photos,
      tabLock: { acquire: async () => true },
      now: () => Date.now(),
      allowsPlainHttp: true,
      ...world,
      transport: async (server, request) => {
        if (life.over) return never();
        const reply = await world.transport(server, request);
        return life.over ? never() : reply;
      },
    };
  }
}
