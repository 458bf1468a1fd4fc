import type { Surface } from '@alumni/text-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Every string that a client sends is declared here: as user text for a surface, or as exempt for a reason. */
export type TextDeclaration = { surface: Surface } | { exemptBecause: string };
export const declaredText = z.registry<TextDeclaration>();

export interface TextShape {
  /** Names the field in error sentences, as in "Enter your name." */
  label: string;
  max: number;
  optional?: boolean;
  /** A name or title, whose width and spacing are tidied. Anything else is kept as typed. */
  singleLine?: boolean;
}

// A NUL or half of a surrogate pair cannot be stored.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
// Pasting brings these along unseen. The two joiners are spared, since emoji and some scripts need them.
const STOWAWAYS = /[\x01-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const VISIBLE = /[^\s\u200c\u200d\u115f\u1160\u2800\u3164\uffa0\ufe00-\ufe0f]/;

/** Caps a text's size whatever it counts as: one character can carry any number of accents. */
const CODE_UNITS_PER_CHARACTER = 12;

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text.replace(STOWAWAYS, ''));
}

/**
 * Plain-width letters, digits and kana, with single spaces between words.
 * Bound the text first: normalising a run of accents takes time by the square of its length.
 */
export function tidy(text: string): string {
  return text.replace(STOWAWAYS, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
}

function boundedText({ label, max, optional, singleLine }: TextShape): z.ZodString {
  const missing = `Enter ${label}.`;
  const tooLong = `Shorten ${label} to ${max.toLocaleString('en')} characters or fewer.`;
  return z
    .string({ error: missing })
    .refine((text) => text.length <= max * CODE_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite((text) => (singleLine ? tidy(text) : text))
    .refine((text) => optional || !isBlank(text), missing)
    .refine((text) => text.length <= max || countCharacters(text) <= max, tooLong)
    .refine((text) => !UNSTORABLE.test(text), `Remove the broken or control character from ${label}.`)
    .meta({ maxLength: max });
}

/** Text that other users will read. Declaring it is what gets it screened. */
export function userText(surface: Surface, shape: TextShape): z.ZodString {
  return boundedText(shape).register(declaredText, { surface });
}

export function exemptText(exemptBecause: string, shape: TextShape): z.ZodString {
  return exempt(exemptBecause, boundedText(shape));
}

export function exempt<Schema extends z.ZodType>(exemptBecause: string, schema: Schema): Schema {
  declaredText.add(schema, { exemptBecause });
  return schema;
}
