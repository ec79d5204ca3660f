import type { Page, Stored } from '@hqms/domain/records';
import { PASSWORD, photo, startHospital, type Client } from '../../server/test/support';

export interface Account {
  id: string;
  identity: string;
  password: string;
}

const accountOf = ({ id, identity }: Client): Account => ({ id, identity, password: PASSWORD });

/** A real server with four quality officers. Its clock moves only when told to, so that a run can be repeated. */
export class Hospital {
  private time = Date.parse('2027-03-01T08:00:00Z');
  private started!: Awaited<ReturnType<typeof startHospital>>;
  officers: Account[] = [];
  photo = new Uint8Array();

  static async open() {
    const hospital = new Hospital();
    const started = await startHospital({ clock: () => new Date(hospital.time) });
    const others = await Promise.all(
      ['ben', 'cam', 'dee'].map((key) => started.invite(key, key, 'qualityOfficer')),
    );
    hospital.started = started;
    hospital.officers = [started.officer, ...others].map(accountOf);
    hospital.photo = new Uint8Array(await photo('jpeg', '#7a9aa8', 32, 24));
    return hospital;
  }

  get url() {
    return this.started.url;
  }
  get admin() {
    return accountOf(this.started.admin);
  }

  now = () => this.time;
  advance = (ms: number) => void (this.time += ms);
  restart = () => this.started.server.restart();
  close = () => this.started.stop();

  /** What the audit editor would give. */
  plan(questions: number) {
    return {
      title: 'Medicines storage',
      standardId: this.started.standard.id,
      departmentId: this.started.ward.id,
      leadAuditorId: this.started.officer.id,
      scheduledDate: new Date(this.time).toISOString().slice(0, 10),
      questions: Array.from({ length: questions }, (_, index) => ({ question: `Question ${index + 1}` })),
    };
  }

  get<T>(path: string): Promise<T> {
    return this.started.admin.get(path);
  }

  async patch(path: string, changes: object) {
    await this.started.admin.patch(path, { version: (await this.get<Stored>(path)).version, ...changes });
  }

  async list<T>(path: string, filter: object = {}) {
    const all: T[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const query: URLSearchParams = new URLSearchParams({
        ...filter,
        limit: '500',
        ...(cursor && { cursor }),
      });
      const page: Page<T> = await this.get(`${path}?${query}`);
      all.push(...page.items);
      cursor = page.nextCursor;
    }
    return all;
  }
}
