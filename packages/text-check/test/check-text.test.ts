import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { packagePath } from '../tools/lib/rows';

test('answers each line in order, and names the fault in a bad one', () => {
  const input = [
    '\ufeff{"text": "you moron", "id": 7}\r',
    '',
    '{"text": "sora@example.com", "surface": "entry_sheet"}',
    '{"text": "hello", "surface": "fax"}',
    '{"text": "hello"}',
  ].join('\n');
  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', packagePath('tools/check-text.ts')],
    {
      input,
      encoding: 'utf8',
    },
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { verdict: 'refuse', rule: 'slander', spans: [[4, 9]] },
    { verdict: 'flag', rule: 'personal_info', spans: [[0, 16]] },
    { error: expect.stringContaining('Line 4: "surface"') },
    { verdict: 'pass', rule: null, spans: [] },
  ]);
  expect(status).toBe(1);
});
