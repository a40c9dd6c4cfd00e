import type { RouteName } from '@crew-meetup/shared';
import { deleteAccount } from './accounts/deletion';
import { getMe } from './accounts/me';
import { putProfile, restoreProfile } from './accounts/profile';
import { signOut } from './accounts/sessions';
import { finishSignIn, startSignIn } from './accounts/sign-in';
import { createComment, listComments } from './community/comments';
import { createPost, getPost, listPosts } from './community/posts';
import type { Handler } from './handler';
import { cancelHang, changeHang, createHang, removeGuest } from './hangs/hosting';
import { joinHang, leaveHang, stopWaiting, waitForSpot } from './hangs/joining';
import { getHang, listMyHangs } from './hangs/reading';
import { listMessages } from './hangs/thread';
import { getFounding, getPlans, setFoundingCap } from './membership/founding';
import { recordPurchase } from './membership/purchases';
import { listNotices, readNotices, setNoticeSwitches } from './notices/notices';
import { getHome, listAirportHangs, listCrew } from './presence/home';
import { clearPresence, reportPresence, setVisibility } from './presence/presence';
import { block, listBlocks, unblock } from './safety/blocks';
import { listReports, resolveReport } from './safety/moderation';
import { getPerson } from './safety/people';
import { createReport } from './safety/reports';
import { liftSuspension, listSuspensions } from './safety/suspensions';
import { getHealth, getService } from './service';
import { listHistory } from './staff-log/history';
import { decide, revokeApproval, undoDecision } from './verification/decisions';
import { leaseNext, leaseSubmission, releaseLeases } from './verification/leases';
import { getPhoto } from './verification/photos';
import { listQueue } from './verification/queue';
import { submitPhotos } from './verification/submission';

/** A route without a handler doesn't compile. */
export const handlers: { [Name in RouteName]: Handler<Name> } = {
  deleteAccount,
  getMe,
  putProfile,
  restoreProfile,
  signOut,
  startSignIn,
  finishSignIn,
  listComments,
  createComment,
  listPosts,
  getPost,
  createPost,
  createHang,
  changeHang,
  cancelHang,
  removeGuest,
  joinHang,
  waitForSpot,
  stopWaiting,
  leaveHang,
  getHang,
  listMyHangs,
  listMessages,
  getPlans,
  getFounding,
  setFoundingCap,
  recordPurchase,
  listNotices,
  readNotices,
  setNoticeSwitches,
  getHome,
  listCrew,
  listAirportHangs,
  reportPresence,
  clearPresence,
  setVisibility,
  listBlocks,
  block,
  unblock,
  listReports,
  resolveReport,
  getPerson,
  createReport,
  listSuspensions,
  liftSuspension,
  getHealth,
  getService,
  listHistory,
  decide,
  undoDecision,
  revokeApproval,
  leaseNext,
  leaseSubmission,
  releaseLeases,
  getPhoto,
  listQueue,
  submitPhotos,
};
