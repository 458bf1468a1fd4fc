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

// Longer than any way of writing a number, a date or a time, with room for stray spaces.
const LONGEST_SPELLING = 100;

/** As typed, less what never changes the meaning. Empty if it is too long to mean anything. */
function plainSpelling(typed: string): string {
  return typed.length > LONGEST_SPELLING ? '' : tidy(typed).replace(/[\u2010-\u2015\u2212ー]/g, '-');
}

/** A whole number, also as typed into a form or a query string, where "2028年卒" is a year. */
export function wholeNumber(min: number, max: number, error: string): Typed<number, string | number> {
  const read = (typed: string): number => Number(/^(\d+)(?: ?年[度卒]?)?$/.exec(plainSpelling(typed))?.[1]);
  return exempt(
    'a number',
    z
      .union([z.number(), z.string()], { error })
      .transform((value) => (typeof value === 'number' ? value : read(value)))
      .pipe(z.int({ error }).min(min, { error }).max(max, { error }))
      .describe(`A whole number from ${min} to ${max}`),
  );
}

/** A yes or no, also as sent in a query string or a multipart form. */
export const yesOrNo = exempt(
  'a switch',
  z.union([z.boolean(), z.stringbool()], { error: 'Use true or false.' }),
);

export const year = wholeNumber(1950, 2100, 'Enter the year in four digits, such as 2028.');

interface Spellings {
  example: string;
  error: string;
  /** Drops or rewrites what the formats would otherwise each have to allow for. */
  simplify(text: string): string;
  /** Luxon's. The first is the one that the value becomes. */
  formats: [string, ...string[]];
}

function spelledAs({ example, error, simplify, formats }: Spellings): Typed<string> {
  return z
    .string({ error })
    .describe(`Such as ${example}`)
    .transform((typed, context) => {
      const text = simplify(plainSpelling(typed));
      for (const format of formats) {
        const time = DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en' });
        if (time.isValid && time.year > 1900) return time.toFormat(formats[0]);
      }
      context.addIssue(error);
      return z.NEVER;
    });
}

/** Becomes `2027-03-01`. Day-first and month-first digits are refused, since they could mean either. */
export const calendarDate = exempt(
  'a date',
  spelledAs({
    example: '2027-03-01',
    error: 'Choose a date, such as 2027-03-01.',
    simplify: (text) =>
      text
        .replace(/ ?\([日月火水木金土]\)$/, '')
        .replace(/ ?([-/.年月日]) ?/g, '$1')
        .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
        .replace(/, ?/g, ' '),
    formats: [
      'yyyy-MM-dd',
      ...['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'yyyy年M月d日', 'yyyyMMdd', 'd-MMM-yyyy'],
      ...['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy'].flatMap((date) => [
        date,
        `EEE ${date}`,
        `EEEE ${date}`,
      ]),
    ],
  }),
);

/** Becomes `09:30`. */
export const clockTime = exempt(
  'a time',
  spelledAs({
    example: '14:30',
    error: 'Choose a time, such as 14:30.',
    simplify: (text) =>
      text
        .replace(/ /g, '')
        .replace(/([ap])\.m\.?$/i, '$1m')
        .replace(/時半$/, '時30分')
        .replace(/時$/, ':00')
        .replace(/時(\d\d?)分?$/, (_, minutes: string) => `:${minutes.padStart(2, '0')}`)
        .replace('.', ':')
        .replace(/^午前(.*)/, '$1am')
        .replace(/^午後(.*)/, '$1pm'),
    formats: ['HH:mm', 'H:mm', "H:mm':00'", 'HHmm', 'h:mma', 'ha'],
  }),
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
