import { readMe } from './me';
import { lockAccount, updateAccount } from '../accounts/rows';
import { type Handler } from '../handler';
import { transact } from '../transaction';

export const setNoticeSwitches: Handler<'setNoticeSwitches'> = async (
  context,
  { viewer, body },
) => {
  await transact(context, async (work) => {
    const { noticeSwitches } = await lockAccount(work, viewer.id);
    await updateAccount(work, viewer.id, { noticeSwitches: { ...noticeSwitches, ...body } });
  });
  return readMe(context, viewer.id);
};
