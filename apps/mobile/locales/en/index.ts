import { common } from './common';
import { community } from './community';
import { errors } from './errors';
import { hangs } from './hangs';
import { home } from './home';
import { membership } from './membership';
import { moderation } from './moderation';
import { notices } from './notices';
import { people } from './people';
import { policies } from './policies';
import { profile } from './profile';
import { review } from './review';
import { safety } from './safety';
import { settings } from './settings';
import { signIn } from './sign-in';
import { thread } from './thread';
import { verification } from './verification';

export const en = {
  common,
  errors,
  signIn,
  profile,
  verification,
  review,
  moderation,
  home,
  hangs,
  thread,
  community,
  people,
  safety,
  membership,
  settings,
  notices,
  policies,
} as const;
