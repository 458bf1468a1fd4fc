import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { RULES, type Rule } from '../../src/types';
import { pick } from './random';

export interface Row {
  text: string;
  label: Rule | 'clean';
  lang: string;
  set: string;
  /** How a line of career talk was written: blunt, disguised, indirect, forum, honest, near-miss, disagreement or small-talk. */
  kind?: string;
}

export type Split = 'train' | 'dev' | 'test';

/** Their terms allow measuring and setting thresholds, but not training. */
const MEASURE_ONLY = ['presidio', 'rpc-work-ja', 'rpc-chat-ja', 'topical-en', 'orgs-ja'];

export const packagePath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const linesOf = (file: string): string[] =>
  readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '');

/** A number from 0 to 99 that depends on the text alone, so a row keeps its place as the data grows. */
export const lotOf = (text: string): number => createHash('sha1').update(text).digest().readUInt32BE() % 100;

export function splitOf({ text, set }: Row): Split {
  const lot = lotOf(text);
  if (MEASURE_ONLY.includes(set)) return lot < 50 ? 'test' : 'dev';
  if (lot < 20) return 'test';
  return lot < 30 ? 'dev' : 'train';
}

/** Reads every `SET.jsonl` in a folder, whose rows are `{"text", "label", "lang"}`. */
export function readCorpus(folder: string): Row[] {
  const files = readdirSync(folder).filter((name) => name.endsWith('.jsonl'));
  if (files.length === 0) throw new Error(`${folder} holds no .jsonl files.`);
  return files.sort().flatMap((name) =>
    linesOf(join(folder, name)).map((line, index) => {
      const row = JSON.parse(line) as Row;
      if (typeof row.text !== 'string' || !row.label)
        throw new Error(`${name}, row ${index + 1}: needs a text and a label.`);
      return { ...row, set: basename(name, '.jsonl') };
    }),
  );
}

/**
 * Reads the package's own career talk: `data/PART/LANGUAGE/LABEL.KIND[.BATCH].txt`, one text a line. Each held-out
 * batch is a set of its own.
 */
export function readCareerTalk(part: 'train' | 'held-out'): Row[] {
  return ['en', 'ja'].flatMap((lang) => {
    const folder = packagePath(`data/${part}/${lang}`);
    return readdirSync(folder)
      .sort()
      .flatMap((name) => {
        const [label, kind, batch] = basename(name, '.txt').split('.') as [Row['label'], string, string?];
        return linesOf(join(folder, name)).map((text) => ({
          text,
          label,
          lang,
          kind,
          set: part === 'held-out' && batch ? `career-${lang}-${batch}` : `career-${lang}`,
        }));
      });
  });
}

/**
 * Reads `data/templates/LANGUAGE/LABEL.txt`, where `(a|b)` stands for either, and writes each line out some times.
 * They show the model the same frame with harmless and harmful fillings.
 */
export function fillTemplates(times: number, random: () => number): Row[] {
  const filled = (template: string): string =>
    template.replace(/\(([^()]*)\)/g, (_, options: string) => pick(options.split('|'), random));
  return ['en', 'ja'].flatMap((lang) =>
    [...RULES, 'clean' as const].flatMap((label) =>
      linesOf(packagePath(`data/templates/${lang}/${label}.txt`))
        .flatMap((template) => [...new Set(Array.from({ length: times }, () => filled(template)))])
        .map((text) => ({ text, label, lang, set: 'templates' })),
    ),
  );
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
