import { accountReplies } from './canned/account';
import { communityReplies } from './canned/community';
import { hangsReplies } from './canned/hangs';
import { homeReplies } from './canned/home';
import { noticesReplies } from './canned/notices';
import { presenceReplies } from './canned/presence';
import { reviewReplies } from './canned/review';
import { safetyReplies } from './canned/safety';
import { serviceReplies } from './canned/service';

export * from './canned/account';
export * from './canned/common';
export * from './canned/community';
export * from './canned/hangs';
export * from './canned/home';
export * from './canned/notices';
export * from './canned/presence';
export * from './canned/review';
export * from './canned/safety';
export * from './canned/service';

/** What the app asks for by itself, behind any screen. */
export const cannedReplies = {
  ...accountReplies,
  ...communityReplies,
  ...hangsReplies,
  ...homeReplies,
  ...noticesReplies,
  ...presenceReplies,
  ...reviewReplies,
  ...safetyReplies,
  ...serviceReplies,
};
