export { decide, revokeApproval, undoDecision } from './decisions';
export { leaseNext, leaseSubmission, releaseLeases } from './leases';
export { getPhoto } from './photos';
export { listQueue } from './queue';
export { submitPhotos } from './submission';
