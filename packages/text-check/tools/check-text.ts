import { createInterface } from 'node:readline';
import { createServerChecker, DEFAULT_LIST } from '../src/server';
import { SURFACES, type Surface } from '../src/types';

function parseRequest(line: string): { text: string; surface: Surface } {
  const request = JSON.parse(line) as { text?: unknown; surface?: unknown } | null;
  if (typeof request?.text !== 'string') throw new Error('"text" must be a string.');
  const surface = SURFACES.find((known) => known === (request.surface ?? 'message'));
  if (!surface) throw new Error(`"surface" must be one of ${SURFACES.join(', ')}.`);
  return { text: request.text, surface };
}

const checker = createServerChecker(DEFAULT_LIST);
let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber++;
  if (line.trim() === '') continue;
  try {
    const { text, surface } = parseRequest(line.trim());
    const { verdict, rule, spans } = checker.check(text, surface);
    console.log(JSON.stringify({ verdict, rule, spans }));
  } catch (error) {
    // A bad line still gets a line, so that answers stay in step with questions.
    console.log(JSON.stringify({ error: `Line ${lineNumber}: ${(error as Error).message}` }));
    process.exitCode = 1;
  }
}
