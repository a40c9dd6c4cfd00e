import { asciiDigits } from '@crew-meetup/shared';

const MONTH_FIRST = /^(0?[1-9]|1[0-2]) ?(?:20)?(\d\d)$/;
const YEAR_FIRST = /^20(\d\d) ?(0?[1-9]|1[0-2])$/;

/** YYYY-MM, from a month and year as badges print them: 08/29, 8.2029, 0829 or 2029-08. */
export function parseExpiryMonth(typed: string): string | undefined {
  const digits = asciiDigits(typed)
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
  const [month, year] =
    MONTH_FIRST.exec(digits)?.slice(1) ?? YEAR_FIRST.exec(digits)?.slice(1).reverse() ?? [];
  return month && `20${year}-${month.padStart(2, '0')}`;
}

/** "August 2029". */
export const monthAndYear = (month: string): string =>
  new Date(`${month}-15T12:00:00`).toLocaleDateString(undefined, {
    month: 'long',
    year: 'numeric',
  });
