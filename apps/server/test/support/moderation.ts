import { about, on } from './caller';

export const post = (person, title = 'Title') =>
  person.createPost({ body: { type: 'tip', title, body: 'Text' } });
export const report = (person, targetType, { id }, reason = 'spam', note = undefined) =>
  person.createReport({ body: { targetType, targetId: id, reason, note } });
export const remove = (person, confirm = 'DELETE') => person.deleteAccount({ body: { confirm } });
export const feedOf = async (person) => (await person.listPosts()).items.map(({ title }) => title);
export const statusOf = async (person) => (await person.getMe()).status;

/** What the first member of staff reads and does. */
export const moderatorIn = (world) => ({
  queue: async () => (await (await world.staff()).listReports()).items,
  recordOf: async (person) => (await world.staff()).getSafetyRecord(about(person)),
  resolve: async (target, action, rest = {}) =>
    (await world.staff()).resolveReport(on(target, { body: { action, ...rest } })),
  suspend: async (person, reason = 'Threats') =>
    (await world.staff()).suspendMember({ ...about(person), body: { reason } }),
  lift: async (person) => (await world.staff()).liftSuspension(about(person)),
});
