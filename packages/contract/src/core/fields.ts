import { DateTime } from 'luxon';
import { z } from 'zod';
import { LIMITS } from './limits';
import { exempt, tidy } from './text';

type Typed<Output, Input = string> = z.ZodType<Output, Input>;

export const id = exempt('an id', z.guid('This link or id is not valid.').toLowerCase());
export const byId = z.object({ id });

/** Chosen by the client for each thing that it creates. Sending it again returns the first and makes no second. */
export const clientId = exempt(
  'an id',
  z.string().regex(/^[\w.:-]{1,64}$/, 'A client id has 1 to 64 letters, digits or dashes.'),
).optional();

/** An instant in a response: ISO 8601 in UTC, with milliseconds. */
export const instant = z.string();
export const instantInput = exempt(
  'a time',
  z.iso
    .datetime({ offset: true, error: 'Give the time in ISO 8601.' })
    .refine((text) => /^(19|2\d)/.test(text), 'Give a time between the years 1900 and 2999.'),
);

export const done = z.object({ ok: z.literal(true) });

/** A whole number, also as typed into a form or a query string. */
export function wholeNumber(min: number, max: number, error: string): Typed<number, string | number> {
  return exempt(
    'a number',
    z
      .union([z.number(), z.string()], { error })
      .transform((value) =>
        typeof value === 'number' ? value : Number(tidy(value).replace(/ ?年$/, '') || NaN),
      )
      .pipe(z.int({ error }).min(min, { error }).max(max, { error })),
  );
}

/** A yes or no, also as sent in a query string or a multipart form. */
export const yesOrNo = exempt(
  'a switch',
  z.union([z.boolean(), z.stringbool()], { error: 'Use true or false.' }),
);

export const year = wholeNumber(1950, 2100, 'Enter the year in four digits, such as 2028.');

function spelledAs(error: string, formats: string[], canonical: string): Typed<string> {
  return z.string({ error }).transform((typed, context) => {
    const text = tidy(typed.slice(0, 40)).replace(/[\u2010-\u2015\u2212ー]/g, '-');
    const read = formats
      .map((format) => DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en' }))
      .find((time) => time.isValid && time.year > 1900);
    if (!read) context.addIssue(error);
    return read ? read.toFormat(canonical) : z.NEVER;
  });
}

/** Becomes `2027-03-01`. Day-first and month-first digits are refused, since they could mean either. */
export const calendarDate = exempt(
  'a date',
  spelledAs(
    'Choose a date, such as 2027-03-01.',
    [
      'yyyy-M-d',
      'yyyy/M/d',
      'yyyy.M.d',
      'yyyy年M月d日',
      'yyyyMMdd',
      'd MMM yyyy',
      'd MMMM yyyy',
      'MMM d, yyyy',
      'MMMM d, yyyy',
    ],
    'yyyy-MM-dd',
  ),
);

/** Becomes `09:30`. */
export const clockTime = exempt(
  'a time',
  spelledAs(
    'Choose a time, such as 14:30.',
    ['H:mm', "H:mm':00'", 'H時m分', 'H時', 'h:mm a', 'h:mma', 'h a', 'ha'],
    'HH:mm',
  ),
);

export const pageSize = wholeNumber(1, LIMITS.maxPageSize, `Ask for 1 to ${LIMITS.maxPageSize} items.`);

export const pageQuery = z.object({
  cursor: exempt('a cursor', z.string().max(200)).optional(),
  limit: pageSize.default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` for the next page, or null on the last. */
  next: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
