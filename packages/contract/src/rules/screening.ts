import type { Checker, Finding, Rule, Surface } from '@alumni/text-check';
import { z } from 'zod';
import { ApiError, ERRORS, type ErrorCode } from '../core/errors';
import { declaredText } from '../core/text';

export const RULE_NAMES: Record<Rule, string> = {
  slander: 'Slander',
  sexual: 'Sexual content',
  solicitation: 'Solicitation',
  personal_info: 'Personal information',
  unsafe_meeting: 'Unsafe meeting',
};

export interface TextField {
  path: string[];
  surface: Surface;
}

export interface ScreenedField {
  /** The dotted path of the field. */
  field: string;
  text: string;
  surface: Surface;
  finding: Finding & { rule: Rule };
}

export interface Screening {
  refused: ScreenedField[];
  flagged: ScreenedField[];
}

function findTextFields(schema: z.core.$ZodType, path: string[]): TextField[] {
  const declaration = declaredText.get(schema);
  if (declaration) return 'surface' in declaration ? [{ path, surface: declaration.surface }] : [];
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'object':
      // One that keeps unknown keys could carry anything.
      if (def.catchall && def.catchall._zod.def.type !== 'never') break;
      return Object.entries(def.shape).flatMap(([key, field]) => findTextFields(field, [...path, key]));
    case 'optional':
    case 'nullable':
    case 'default':
      return findTextFields(def.innerType, path);
    case 'pipe':
      return findTextFields(def.in, path);
    case 'array':
      if (findTextFields(def.element, path).length === 0) return [];
      break;
    case 'union':
      if (def.options.every((option) => findTextFields(option, path).length === 0)) return [];
      break;
    case 'boolean':
    case 'number':
    case 'enum':
    case 'literal':
    case 'null':
      return [];
  }
  throw new Error(`"${path.join('.')}" could carry unscreened text: declare it with userText or exempt.`);
}

const knownFields = new WeakMap<z.ZodType, TextField[]>();

/** The user text in a request schema. Throws if the schema lets in a string that was not declared. */
export function textFieldsOf(schema: z.ZodType): TextField[] {
  const fields = knownFields.get(schema) ?? findTextFields(schema, []);
  knownFields.set(schema, fields);
  return fields;
}

/** The one function that all user text passes through, in the app and on the server. */
export function screenFields(schema: z.ZodType, value: unknown, checker: Checker): Screening {
  const screening: Screening = { refused: [], flagged: [] };
  for (const { path, surface } of textFieldsOf(schema)) {
    const text = path.reduce((parent, key) => (parent as Record<string, unknown> | null)?.[key], value);
    if (typeof text !== 'string' || text === '') continue;
    const finding = checker.check(text, surface);
    if (finding.rule === null) continue;
    const list = finding.verdict === 'refuse' ? screening.refused : screening.flagged;
    list.push({ field: path.join('.'), text, surface, finding: { ...finding, rule: finding.rule } });
  }
  return screening;
}

function wordsOf({ text, finding }: ScreenedField): string[] {
  return [...new Set(finding.spans.map(([start, end]) => text.slice(start, end)))].slice(0, 5);
}

function codeOf({ surface, finding }: ScreenedField): ErrorCode {
  return surface === 'visit' && finding.rule === 'unsafe_meeting' ? 'visit_private_place' : 'text_refused';
}

function explain(refused: ScreenedField): string {
  if (codeOf(refused) === 'visit_private_place') return ERRORS.visit_private_place[1];
  const words = wordsOf(refused).map((word) => `“${word}”`);
  const rule = RULE_NAMES[refused.finding.rule];
  return `${rule} is against the community rules. Remove or reword ${words.join(', ')}.`;
}

/** The error that a screening earns, or null if nothing was refused. */
export function refusalOf({ refused }: Screening): ApiError | null {
  const [first] = refused;
  if (!first) return null;
  return new ApiError(codeOf(first), {
    message: explain(first),
    rule: first.finding.rule,
    words: wordsOf(first),
    fields: Object.fromEntries(refused.map((field) => [field.field, explain(field)])),
  });
}
