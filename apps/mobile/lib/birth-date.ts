import { asciiDigits } from '@crew-meetup/shared';

export interface DateParts {
  day: string;
  month: string;
  year: string;
}

export const digitsOf = (text: string): string => asciiDigits(text).replace(/\D/g, '');

export function partsOf(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Empty when nothing is typed. Whether it is a real date is the schema's to say. */
export function dateOf({ day, month, year }: DateParts): string {
  const pad = (part: string): string => part && part.padStart(2, '0');
  return day || month || year ? `${year}-${pad(month)}-${pad(day)}` : '';
}
