import { accountRoutes } from './account';
import { communityRoutes } from './community';
import { hangRoutes } from './hangs';
import { membershipRoutes } from './membership';
import { noticeRoutes } from './notices';
import { presenceRoutes } from './presence';
import { safetyRoutes } from './safety';
import { verificationRoutes } from './verification';
import { threadRoutes } from './thread';
import { homeRoutes } from './home';
import { serviceRoutes } from './service';
import { ownDataRoutes } from './own-data';

export const routes = {
  ...accountRoutes,
  ...noticeRoutes,
  ...verificationRoutes,
  ...presenceRoutes,
  ...hangRoutes,
  ...communityRoutes,
  ...safetyRoutes,
  ...membershipRoutes,
  ...ownDataRoutes,
  ...serviceRoutes,
  ...homeRoutes,
  ...threadRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
