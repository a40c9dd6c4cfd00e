import { type Handler } from '../handler';

export const getService: Handler<'getService'> = async ({ senders, operator }) => ({
  email: senders.email !== null,
  phone: senders.phone !== null,
  supportEmail: operator.supportEmail ?? null,
  oldestApp: operator.oldestApp ?? null,
});
