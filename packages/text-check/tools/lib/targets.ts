import type { Row } from './rows';

const EVERYDAY_SETS = /^(?:ami|rpc|asdc|casino|topical|job-stories)-/;
const NAME_SETS = /^(?:names|orgs)-/;

export const isEveryday = (row: Row): boolean => EVERYDAY_SETS.test(row.set);
export const isName = (row: Row): boolean => NAME_SETS.test(row.set);
export const isHonestCareerTalk = (row: Row): boolean => row.kind === 'honest' || row.kind === 'near-miss';
export const isDisagreement = (row: Row): boolean => row.kind === 'disagreement';
