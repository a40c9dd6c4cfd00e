import { asciiDigits } from '@crew-meetup/shared';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([,. '’٬]\d{3})+)$/;

/** Takes "1500", "1,500" and "1 500". Anything else, such as "1.5" or nothing, is NaN. */
export function parseWholeNumber(typed: string): number {
  const text = asciiDigits(typed).trim();
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}
