export { block, listBlocks, unblock } from './blocks';
export { listReports, resolveReport } from './moderation';
export { getPerson } from './people';
export { createReport } from './reports';
export { liftSuspension, listSuspensions } from './suspensions';
