import type { Range } from '../text/folded-text';

/** A piece of personal information. One that is `certain` is refused, and any other is flagged. */
export interface Detail extends Range {
  what: string;
  certain: boolean;
}

export const detailAt = ({ from, to }: Range, what: string, certain: boolean): Detail => ({
  from,
  to,
  what,
  certain,
});

export const widened = ({ from, to }: Range, before: number, after: number): Range => ({
  from: from - before,
  to: to + after,
});
