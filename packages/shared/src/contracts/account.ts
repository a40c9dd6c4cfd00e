import { z } from 'zod';
import { limits } from '../limits';
import { asciiDigits, tidyLine } from '../rules/text';
import { done, problem } from './fields';
import { entitlementSchema } from './membership';
import { noticeSwitchesSchema } from './notices';
import { profileInput, profileSchema } from './profile';
import type { Route } from './route';
import { verificationStandingSchema } from './verification';
import { visibilitySchema } from './visibility';

export const meSchema = z.object({
  id: z.string(),
  /** The email or phone number that the account signs in with. */
  identifier: z.string(),
  status: z.enum(['unverified', 'pending', 'verified', 'rejected', 'suspended']),
  suspensionReason: z.string().nullable(),
  isStaff: z.boolean(),
  ...visibilitySchema.shape,
  profile: profileSchema.nullable(),
  ...verificationStandingSchema.shape,
  entitlement: entitlementSchema,
  notifications: noticeSwitchesSchema,
});
export type Me = z.output<typeof meSchema>;

export const signedInSchema = z.object({ token: z.string(), user: meSchema });

const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d\u00a1-\uffff-]+\.)+[a-z\d\u00a1-\uffff-]{2,}$/;

/** The domain may be in any script. The server turns it into its ASCII spelling. */
export const emailInput = z
  .string(problem('email_invalid'))
  .max(254, { ...problem('email_invalid'), abort: true })
  .overwrite((email) => tidyLine(email).normalize('NFKC').replace(/。/g, '.').toLowerCase())
  .regex(EMAIL, problem('email_invalid'));

/** The server parses the number itself; its metadata is too heavy for the app. */
export const phoneInput = z
  .string(problem('phone_invalid'))
  .trim()
  .min(4, problem('phone_invalid'))
  .max(40, problem('phone_invalid'));

export const codeInput = z
  .string(problem('code_invalid'))
  .max(40, { ...problem('code_invalid'), abort: true })
  .overwrite((code) => asciiDigits(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${limits.code.digits}}$`), problem('code_invalid'));

export const identifierInput = z.object({
  email: emailInput.optional(),
  phone: phoneInput.optional(),
  /** ISO 3166 country for a number without its calling code. */
  country: z.string().trim().toUpperCase().length(2).optional(),
});
export type IdentifierInput = z.output<typeof identifierInput>;

export const accountRoutes = {
  startSignIn: {
    method: 'POST',
    path: '/auth/start',
    summary: 'Send a code. Known and unknown addresses get the same answer.',
    access: 'public',
    body: identifierInput,
    output: z.object({
      /** Where the code went: an email with an ASCII domain, or a number in E.164. */
      identifier: z.string(),
      resendAfterSeconds: z.number(),
    }),
    errors: ['phone_unavailable', 'email_unavailable', 'code_not_sent', 'text_limit', 'too_often'],
  },
  finishSignIn: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a code for a session, creating the account if it is new.',
    access: 'public',
    body: identifierInput.extend({ code: codeInput }),
    output: signedInSchema,
    errors: ['wrong_code', 'too_often'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and the presence it reported.',
    access: 'account',
    output: done,
  },
  endOtherSessions: {
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'End every session of this account but the caller’s.',
    access: 'account',
    output: done,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account.',
    access: 'account',
    output: meSchema,
  },
  putProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Set the profile. A verified member changes reviewed facts with new photos instead.',
    access: 'active',
    body: profileInput,
    rate: 'profileEdits',
    output: meSchema,
    errors: ['under_18', 'needs_review'],
  },
  restoreProfile: {
    method: 'POST',
    path: '/me/profile/restore',
    summary: 'After a rejected change, go back to the facts that were last approved.',
    access: 'active',
    output: meSchema,
    errors: ['nothing_to_restore'],
  },
  setNoticeSwitches: {
    method: 'PUT',
    path: '/me/notifications',
    summary: 'Choose which notices the app raises.',
    access: 'active',
    body: noticeSwitchesSchema.partial(),
    output: meSchema,
  },
} as const satisfies Record<string, Route>;
