/** A fault that the operator can mend. Commands print its message alone, with no stack. */
export class OperatorError extends Error {}

export function exitWithMessage(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
