import type { RouteName } from '@crew-meetup/shared';
import type { Handler } from './handler';
import * as community from './community/handlers';
import * as hangs from './hangs/handlers';
import * as home from './home/handlers';
import * as me from './me/handlers';
import * as membership from './membership/handlers';
import * as notices from './notices/handlers';
import * as ownData from './own-data/handlers';
import * as presence from './presence/handlers';
import * as safety from './safety/handlers';
import * as service from './service/handlers';
import * as sessions from './sessions/handlers';
import * as staffLog from './staff-log/handlers';
import * as thread from './thread/handlers';
import * as verification from './verification/handlers';

/** A route without a handler doesn't compile. */
export const handlers: { [Name in RouteName]: Handler<Name> } = {
  ...community,
  ...hangs,
  ...home,
  ...me,
  ...membership,
  ...notices,
  ...ownData,
  ...presence,
  ...safety,
  ...service,
  ...sessions,
  ...staffLog,
  ...thread,
  ...verification,
};
