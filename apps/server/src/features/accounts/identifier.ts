import { asciiDigits, emailInput, type IdentifierInput } from '@crew-meetup/shared';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type NumberType,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { domainToASCII } from 'node:url';
import validator from 'validator';
import { invalidField } from '../../failure';

export interface Identifier {
  kind: 'email' | 'phone';
  /** Lower-case ASCII or E.164, so that every spelling is one account. */
  value: string;
}

function withAsciiDomain(email: string): string {
  const [mailbox, typedDomain = ''] = email.split('@');
  const domain = domainToASCII(typedDomain);
  if (!validator.isFQDN(domain)) throw invalidField('email', 'email_invalid');
  return `${mailbox}@${domain}`;
}

const INTERNATIONAL = /^\(?(\+|00)/;

function parsePhone(typed: string, country = ''): PhoneNumber {
  const phone = asciiDigits(typed).trim();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  if (!defaultCountry && !INTERNATIONAL.test(phone)) {
    throw invalidField('phone', 'phone_needs_country');
  }
  // As typed first, since some countries dial abroad with a longer prefix that starts with 00.
  const number = [phone, phone.replace(INTERNATIONAL, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, { defaultCountry, extract: false }))
    .find((parsed) => parsed?.isValid());
  if (!number) throw invalidField('phone', 'phone_invalid');
  return number;
}

/** In some countries, the United States among them, a mobile's number looks like a landline's. */
const TAKES_TEXTS: NumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE', 'VOIP'];

function mobileNumber(typed: string, country?: string): string {
  const number = parsePhone(typed, country);
  // Satellite numbers count as mobile, and cost as much to text as premium-rate ones.
  if (!TAKES_TEXTS.includes(number.getType()) || number.isNonGeographic()) {
    throw invalidField('phone', 'phone_not_mobile');
  }
  return number.number;
}

export function identifierFrom({ email, phone, country }: IdentifierInput): Identifier {
  if (email && !phone) return { kind: 'email', value: withAsciiDomain(email) };
  if (phone && !email) return { kind: 'phone', value: mobileNumber(phone, country) };
  throw invalidField('email', 'one_identifier');
}

export function staffIdentifier(typed: string): string {
  try {
    return typed.includes('@')
      ? withAsciiDomain(emailInput.parse(typed))
      : parsePhone(typed).number;
  } catch {
    throw new Error(
      `STAFF: "${typed}" is neither an email nor a phone number with its country code.`,
    );
  }
}
