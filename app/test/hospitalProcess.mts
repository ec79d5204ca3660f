// The real server, in a process of its own, since Jest's device presets replace the globals that it needs.
import { PASSWORD, startHospital } from '../../server/test/support';

const hospital = await startHospital();

process.on('message', async ({ id, path, args }: { id: number; path: string; args: unknown[] }) => {
  const names = path.split('.');
  const method = names.pop()!;
  const owner = names.reduce((object, name) => Reflect.get(object, name), hospital as object);
  try {
    process.send!({ id, result: await Reflect.get(owner, method).apply(owner, args) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => void hospital.stop().finally(() => process.exit()));
process.send!({ url: hospital.url, password: PASSWORD });
