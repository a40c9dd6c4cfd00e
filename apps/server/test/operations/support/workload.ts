import { expect } from 'vitest';

export const NAMES = ['Ada', 'Bea', 'Cleo', 'Dina', 'Edie', 'Faye', 'Gwen', 'Hana'];
const SIZE = 4;

/**
 * Guests fight over too few seats and comment on a post, and a ledger keeps what the server
 * confirmed. A write with no clear answer may have happened or not.
 */
export async function createWorkload([host, ...guests]) {
  const hang = { params: { id: (await host.host(SIZE)).id } };
  const postBody = { type: 'tip', title: 'Lockers', body: 'Level 2' };
  const post = { params: { id: (await host.must('createPost', { body: postBody })).id } };
  const seated = new Map<string, boolean | 'unknown'>(guests.map(({ id }) => [id, false]));
  const confirmedComments = [];
  let commentsSent = 0;

  const answerTo = (request) =>
    request.then(
      ({ status }) => status,
      () => 500,
    );

  async function toggleSeat(guest) {
    const before = seated.get(guest.id);
    const status = await answerTo(guest.ask(before ? 'leaveHang' : 'joinHang', hang));
    seated.set(guest.id, status >= 500 ? 'unknown' : status < 300 ? !before : before);
    return status;
  }

  async function comment(guest) {
    const body = `Comment ${commentsSent++}`;
    const status = await answerTo(guest.ask('createComment', { ...post, body: { body } }));
    if (status < 300) confirmedComments.push(body);
    return status;
  }

  return {
    hangId: hang.params.id,

    /** Calls `disrupt` after that many confirmed writes. Each guest goes on until a write fails. */
    async writeUntil(count, disrupt) {
      let confirmed = 0;
      let disruption;
      await Promise.all(
        guests.map(async (guest, index) => {
          for (let step = index; ; step++) {
            const status = await (step % 3 === 0 ? comment(guest) : toggleSeat(guest));
            if (status >= 500) return;
            expect([200, 201, 409, 429]).toContain(status);
            if (status < 300 && ++confirmed === count) disruption = disrupt();
          }
        }),
      );
      expect(confirmed).toBeGreaterThanOrEqual(count);
      await disruption;
    },

    async expectNothingLost() {
      const stored = (await host.allPages('listComments', post)).map(({ body }) => body);
      expect(stored).toEqual(expect.arrayContaining(confirmedComments));
      expect(new Set(stored).size).toBe(stored.length);
      expect((await host.must('getPost', post)).commentCount).toBe(stored.length);

      const { members, spotsLeft, state } = await host.must('getHang', hang);
      expect(members.length).toBeLessThanOrEqual(SIZE);
      expect(spotsLeft).toBe(SIZE - members.length);
      expect(state).toBe(spotsLeft === 0 ? 'full' : 'open');
      for (const [id, expected] of seated) {
        const isIn = members.some((member) => member.id === id);
        if (expected !== 'unknown') expect(isIn).toBe(expected);
        seated.set(id, isIn);
      }
    },
  };
}
