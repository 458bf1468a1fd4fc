import { parseArgs } from 'node:util';
import { createServerChecker, DEFAULT_LIST } from '../src/server';
import type { Finding } from '../src/types';
import { cleanText } from './lib/padding';
import { obscenity, openredactionFinds } from './lib/peers';
import { seededRandom } from './lib/random';
import { percent, printTable } from './lib/report';
import { groupBy, readCareerTalk, readCorpus, splitOf, type Row } from './lib/rows';
import { isEveryday, isHonestCareerTalk, isName } from './lib/targets';

interface Result extends Row {
  finding: Finding;
  byObscenity: boolean;
  byOpenredaction: boolean;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'test-split': { type: 'boolean' }, 'held-out': { type: 'boolean' } },
});
const [folder] = positionals;
if (!folder && !values['held-out']) {
  console.error('Usage: npm run eval:text -- [FOLDER] [--test-split] [--held-out]');
  process.exit(2);
}

const checker = createServerChecker(DEFAULT_LIST);
const isCaught = (result: Result): boolean => result.finding.verdict !== 'pass';
const share = (results: Result[], counts: (result: Result) => boolean): string =>
  percent(results.filter(counts).length, results.length);

function report(title: string, results: Result[], keyOf: (result: Result) => string): void {
  if (results.length === 0) return;
  console.log(`## ${title}\n`);
  printTable(
    ['Rows', 'Count', 'Caught', 'Refused', 'Right rule', 'obscenity', 'openredaction', 'Either'],
    [...groupBy(results, keyOf)]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([key, some]) => [
        key,
        String(some.length),
        share(some, isCaught),
        share(some, ({ finding }) => finding.verdict === 'refuse'),
        some[0]?.label === 'clean'
          ? '-'
          : share(some.filter(isCaught), ({ finding, label }) => finding.rule === label),
        share(some, (result) => result.byObscenity),
        share(some, (result) => result.byOpenredaction),
        share(some, (result) => result.byObscenity || result.byOpenredaction),
      ]),
  );
}

/** Only a concern that touches the violation counts, so a false alarm in the padding earns nothing. */
function reportPadded(violations: Result[], clean: Result[]): void {
  const random = seededRandom(1);
  const rows = [...groupBy(violations, (result) => result.lang)].flatMap(([lang, some]) => {
    const lines = clean.filter(
      (row) => row.lang === lang && !isCaught(row) && (isEveryday(row) || row.kind === 'honest'),
    );
    if (lines.length === 0) return [];
    const texts = lines.map((row) => row.text);
    return [...groupBy(some, (result) => (result.kind ? 'career talk' : 'public sets'))].map(
      ([source, group]) => {
        const padded = share(group, ({ text }) => {
          const before = cleanText(texts, 500, random);
          const { spans } = checker.check(`${before}${text} ${cleanText(texts, 500, random)}`, 'message');
          return spans.some(([start, end]) => start < before.length + text.length && end > before.length);
        });
        return [`${lang} ${source}`, share(group, isCaught), padded];
      },
    );
  });
  console.log('## Violations inside 1,000 clean characters\n');
  printTable(['Rows', 'Caught alone', 'Caught inside'], rows);
}

const rows = [
  ...(folder ? readCorpus(folder).filter((row) => !values['test-split'] || splitOf(row) === 'test') : []),
  ...(values['held-out'] ? readCareerTalk('held-out') : []),
];
const results: Result[] = [];
for (const row of rows) {
  results.push({
    ...row,
    finding: checker.check(row.text, isName(row) ? 'profile' : 'message'),
    byObscenity: obscenity.hasMatch(row.text),
    byOpenredaction: await openredactionFinds(row.text),
  });
}

const violations = results.filter((result) => result.label !== 'clean');
const clean = results.filter((result) => result.label === 'clean');
const kindOfClean = (row: Row): string => {
  if (isEveryday(row)) return 'everyday';
  if (isName(row)) return 'names';
  return isHonestCareerTalk(row) ? 'honest career talk' : (row.kind ?? 'other');
};

report('Recall by set', violations, (row) => row.set);
report('Recall by set and rule', violations, (row) => `${row.set} ${row.label}`);
report('Recall by language and rule', violations, (row) => `${row.lang} ${row.label}`);
report(
  'Recall by kind',
  violations.filter((row) => row.kind),
  (row) => `${row.lang} ${row.kind}`,
);
report(
  'Recall by set and kind',
  violations.filter((row) => row.kind),
  (row) => `${row.set} ${row.kind}`,
);
report('False alarms by set', clean, (row) => `${row.set} ${row.kind ?? ''}`);
report('False alarms by language', clean, (row) => `${row.lang} ${kindOfClean(row)}`);
console.log('## False alarms by the rule named\n');
printTable(
  ['Rows', 'Count'],
  [...groupBy(clean.filter(isCaught), (row) => `${row.lang} ${row.finding.rule}`)]
    .map(([key, some]) => [key, String(some.length)])
    .sort(),
);
reportPadded(violations, clean);
