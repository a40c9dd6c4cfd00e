import { tap, type Tour } from './stops';

export const tour: Tour = {
  wide: true,
  async prepare({ people: { host, guest }, ids }) {
    const { messages } = await host.api.getShownHang({ params: { id: ids.full } });
    await host.api.createReport({
      body: { targetType: 'message', targetId: messages[0].id, reason: 'harassment' },
    });
    ids.reported = guest.id;
  },
  stops: [
    ['reports', 'staff', '/staff/reports', 'Feels unsafe'],
    ['suspend', 'staff', '/staff/reports', 'They read this', tap('Suspend')],
    ['safety-record', 'staff', '/staff/members/:reported', 'Not suspended'],
    ['suspensions', 'staff', '/staff/suspensions', 'Сергей'],
    ['founding', 'staff', '/staff/founding', 'spots left'],
  ],
};
