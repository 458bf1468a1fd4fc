import { INDUSTRIES, INDUSTRY_NAMES } from '@alumni/contract';

export const INDUSTRY_OPTIONS = INDUSTRIES.map((value) => ({ value, label: INDUSTRY_NAMES[value] }));
