import { expect, test } from 'vitest';
import { prepareLoad } from './support/load';
import { hospitalForTest, processForTest } from './support/scoped';

const KILLS = 20;

test(
  `${KILLS} kills under load lose no acknowledged write and no log entry`,
  { timeout: 300_000 },
  async () => {
    const hospital = await hospitalForTest();
    const { storage } = hospital.server;
    const load = await prepareLoad(hospital);

    async function killAgainAndAgain() {
      for (let kill = 0; kill < KILLS; kill += 1) {
        // Straight after a reply, while the other devices' writes are each at some other stage.
        await load.afterReplies(10 + ((kill * 7) % 23));
        await load.servers[0]!.stop('SIGKILL');
        load.servers = [await processForTest(storage)];
      }
      load.isRunning = false;
    }

    // Nothing else has the data open, so each new process must recover it.
    await hospital.server.restart(async () => {
      load.servers = [await processForTest(storage)];
      await Promise.all([load.run(), killAgainAndAgain()]);
      await load.servers[0]!.stop();
    });
    expect(load.unanswered).toBeGreaterThanOrEqual(KILLS);
    await load.expectAllKept();
  },
);
