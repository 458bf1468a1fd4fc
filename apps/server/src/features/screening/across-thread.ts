// The thread behind `AcrossChecker`, and an entry point of the build. It answers each order, in turn.
import { parentPort } from 'node:worker_threads';
import type { ServerChecker } from '@alumni/text-check';
import { createServerChecker } from '@alumni/text-check/server';
import type { Order, Split } from './across-checker';

let checker: ServerChecker;

function carryOut(order: Order): Split[] {
  if ('entries' in order) {
    checker = createServerChecker(order.entries);
    return [];
  }
  return order.runs.flatMap((texts, index) => {
    const finding = checker.checkAcross(texts);
    return finding.rule ? { index, finding: { ...finding, rule: finding.rule } } : [];
  });
}

parentPort?.on('message', (order: Order) => {
  try {
    parentPort?.postMessage(carryOut(order));
  } catch (error) {
    parentPort?.postMessage(error);
  }
});
