import type { Handler } from '../handler';
import { storeVisibility } from '../presence/presence';
import { readMe } from './me';

export const setVisibility: Handler<'setVisibility'> = async (context, call) => {
  await storeVisibility(context, call);
  return readMe(context, call.viewer.id);
};
