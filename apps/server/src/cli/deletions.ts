import { readFile } from 'node:fs/promises';

import { writeAs } from '../access';
import { deleteAccount } from '../account';
import { isUuid } from '../http';
import { SUBJECTS } from '../subjects';
import { withServices } from './services';

export async function listDeletions(): Promise<void> {
  const rows = await withServices(({ unrestricted }) =>
    unrestricted.selectFrom('deletedUsers').select('id').orderBy('deletedAt').execute()
  );
  process.stdout.write(rows.map(({ id }) => `${id}\n`).join(''));
}

/** A backup brings back the accounts deleted since it was made; this deletes them again. */
export async function replayDeletions(file: string): Promise<void> {
  const ids = (await readFile(file, 'utf8')).split(/\s+/).filter(Boolean);
  if (!ids.every(isUuid))
    throw new Error('The file must hold one account id a line, as `vena deletions list` prints.');
  const count = await withServices(async services => {
    const back = await services.unrestricted
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'member')
      .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
      .execute();
    for (const { id } of back) await writeAs(services, id, deleteAccount);
    return back.length;
  }, SUBJECTS);
  process.stdout.write(`Accounts deleted again: ${count}\n`);
}
