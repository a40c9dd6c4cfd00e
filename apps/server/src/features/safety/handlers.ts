export { block, listBlocks, unblock } from './blocks';
export { hideContent, unhideContent } from './hiding';
export { getPerson } from './people';
export { listReports } from './report-queue';
export { createReport } from './reports';
export { resolveReport } from './resolution';
export { getSafetyRecord } from './safety-record';
export { getShownHang, listShownHangs } from './shown-hangs';
export { liftSuspension, listSuspensions, suspendMember } from './suspensions';
