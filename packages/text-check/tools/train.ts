import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { DEFAULT_LIST } from '../src/lexicon/list';
import { checkerWith } from '../src/server-checker';
import { percent, printTable } from './lib/report';
import { groupBy, packagePath, readCareerTalk, readCorpus, splitOf } from './lib/rows';
import { isCaught } from './lib/thresholds';
import { train } from './lib/training';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { without: { type: 'string' } },
});
const [folder] = positionals;
if (!folder) {
  console.error('Usage: npm run train:text -- CORPUS_FOLDER [--without SET]');
  process.exit(2);
}

const corpus = readCorpus(folder);
const { weights, unseen } = train(
  readCareerTalk('train'),
  corpus.filter((row) => row.set !== values.without),
);

if (values.without) {
  const checker = checkerWith(DEFAULT_LIST, weights);
  const rows = corpus.filter(
    (row) => row.set === values.without && row.label !== 'clean' && splitOf(row) === 'test',
  );
  const caught = rows.filter((row) => checker.check(row.text, 'message').verdict !== 'pass');
  console.log(
    `Trained without ${values.without}: ${percent(caught.length, rows.length)} of its ${rows.length} test violations caught.`,
  );
} else {
  const table = Buffer.from(weights.table.buffer).toString('base64');
  const filepath = packagePath('src/model/weights.json');
  const style = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify({ ...weights, table }, null, 2), style));
  console.log(
    `Wrote the weights, with thresholds ${JSON.stringify(weights.thresholds)}. On rows not trained on:\n`,
  );
  printTable(
    ['Set', 'Rows', 'Count', 'Caught'],
    [...groupBy(unseen, (row) => `${row.set}\t${row.kind ?? row.label}`)].sort().map(([key, rows]) => {
      const caught = rows.filter((row) => isCaught(row, weights.thresholds[row.lang === 'ja' ? 'ja' : 'en']));
      return [...key.split('\t'), String(rows.length), percent(caught.length, rows.length)];
    }),
  );
}
