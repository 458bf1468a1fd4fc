export { createChecker } from './checker';
export { refusingEntries } from './contexts';
export { termKey } from './match/spelling';
export { checkPlaceName } from './place-name';
export * from './types';
