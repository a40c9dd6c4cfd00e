import { emailInput, type IdentifierInput } from '@crew-meetup/shared';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalidField } from '../../failure';

export interface Identifier {
  kind: 'email' | 'phone';
  /** Lower-case or E.164, so that every spelling is one account. */
  value: string;
}

const INTERNATIONAL = /^\(?(\+|00)/;

function toE164(typed: string, country = ''): string {
  // Numbers copied from a contacts app come wrapped in direction marks.
  const phone = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  if (!defaultCountry && !INTERNATIONAL.test(phone)) {
    throw invalidField('phone', 'phone_needs_country');
  }
  // As typed first, since some countries dial abroad with a longer prefix that starts with 00.
  const number = [phone, phone.replace(INTERNATIONAL, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, { defaultCountry, extract: false }))
    .find((parsed) => parsed?.isValid());
  if (!number) throw invalidField('phone', 'phone_invalid');
  return number.number;
}

export function identifierFrom({ email, phone, country }: IdentifierInput): Identifier {
  if (email && !phone) return { kind: 'email', value: email };
  if (phone && !email) return { kind: 'phone', value: toE164(phone, country) };
  throw invalidField('email', 'one_identifier');
}

export function staffIdentifier(typed: string): string {
  try {
    return typed.includes('@') ? emailInput.parse(typed) : toE164(typed);
  } catch {
    throw new Error(
      `STAFF: "${typed}" is neither an email nor a phone number with its country code.`,
    );
  }
}
