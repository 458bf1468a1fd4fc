export * from './types';
export { checkPlaceName, createChecker, refusingEntries, termKey } from './checker';
