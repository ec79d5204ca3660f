import { normalIdentity } from '@hqms/domain/people';
import { issueCode } from '../people/users';
import { compare } from '../records/conditions';
import type { Services } from '../records/context';
import { userTable, writeAsServer } from '../records/members';
import { selectRecords } from '../records/table';
import { NO_ORGANISATION } from './existingData';

export async function resetAccess(services: Services, identity: string): Promise<void> {
  const code = await writeAsServer(services, async (write) => {
    const [user] = await selectRecords(
      write.db,
      userTable,
      compare('identitySubject', '=', normalIdentity(identity)),
    );
    if (!user) throw new Error(`No user has the identity ${identity}.`);
    if (!user.active)
      throw new Error(`${identity} is deactivated. Reset an active administrator, who can reactivate them.`);
    await write.log(userTable, user, { action: 'reset-access' });
    return issueCode(write, user);
  });
  if (!code) throw new Error(NO_ORGANISATION);
  console.log(
    `One-time code: ${code}\nOn the sign-in screen, choose "I have a code" and a new password, within 7 days.`,
  );
}
