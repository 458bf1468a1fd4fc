import { type Employment, type Industry, matchKey } from '@alumni/contract';
import type { ProfileRow } from '../profiles/tables';

export const TEXT_FILTERS = ['company', 'jobType', 'university'] as const;
export type TextFilter = (typeof TEXT_FILTERS)[number];

/** Each pair of neighbouring characters, marked with its field. Unlike words or trigrams, pairs suit Japanese. */
export function pairTerms(field: TextFilter, key: string): string[] {
  const characters = [...key];
  return characters.slice(1).map((second, index) => `${field[0]}:${characters[index]}${second}`);
}

export function industryTerm(industry: Industry): string {
  return `i:${industry}`;
}

interface Searchable {
  university: string;
  industries: Industry[];
  employment: Employment | null | undefined;
}

export function searchKeysOf({
  university,
  industries,
  employment,
}: Searchable): Pick<ProfileRow, `${TextFilter}Key` | 'searchTerms'> {
  const keys = {
    companyKey: matchKey(employment?.company ?? ''),
    jobTypeKey: matchKey(employment?.jobType ?? ''),
    universityKey: matchKey(university),
  };
  const terms = [
    ...TEXT_FILTERS.flatMap((field) => pairTerms(field, keys[`${field}Key`])),
    ...(employment ? [employment.industry] : industries).map(industryTerm),
  ];
  return { ...keys, searchTerms: [...new Set(terms)] };
}
