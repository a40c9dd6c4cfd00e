import { pageOf } from './common';

export const safetyReplies = {
  listReports: { ...pageOf([]), total: 0 },
  listBlocks: pageOf([]),
};
