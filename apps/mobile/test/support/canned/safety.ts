import { routes } from '@crew-meetup/shared';
import { pageOf } from './common';

export const safetyReplies = {
  listReports: { ...pageOf([]), total: 0 },
  listBlocks: pageOf([]),
  listShownHangs: pageOf([]),
  getSafetyRecord: {
    displayName: null,
    suspension: null,
    canSuspend: true,
    reports: [],
    content: [],
    actions: [],
  },
  exportData: {
    ...Object.fromEntries(Object.keys(routes.exportData.output.shape).map((name) => [name, []])),
    exportedAt: '2027-01-06T12:00:00.000Z',
    account: { identifier: 'ana@example.com' },
  },
};
