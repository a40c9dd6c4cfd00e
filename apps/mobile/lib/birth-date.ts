export interface DateParts {
  day: string;
  month: string;
  year: string;
}

/** Keypads in some regions type full-width, Arabic or Persian digits. */
export const digitsOf = (text: string): string =>
  text
    .replace(/[\uff10-\uff19\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\D/g, '');

export function partsOf(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Empty when nothing is typed. Whether it is a real date is the schema's to say. */
export function dateOf({ day, month, year }: DateParts): string {
  const pad = (part: string): string => part && part.padStart(2, '0');
  return day || month || year ? `${year}-${pad(month)}-${pad(day)}` : '';
}
