import { accountRoutes } from './account';
import { communityRoutes } from './community';
import { hangRoutes } from './hangs';
import { homeRoutes } from './home';
import { membershipRoutes } from './membership';
import { moderationRoutes } from './moderation';
import { noticeRoutes } from './notices';
import { ownDataRoutes } from './own-data';
import { presenceRoutes } from './presence';
import { safetyRoutes } from './safety';
import { serviceRoutes } from './service';
import { threadRoutes } from './thread';
import { verificationRoutes } from './verification';

export const routes = {
  ...accountRoutes,
  ...noticeRoutes,
  ...verificationRoutes,
  ...presenceRoutes,
  ...hangRoutes,
  ...communityRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
  ...membershipRoutes,
  ...ownDataRoutes,
  ...serviceRoutes,
  ...homeRoutes,
  ...threadRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
