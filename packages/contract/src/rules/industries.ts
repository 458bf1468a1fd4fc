export const INDUSTRY_NAMES = {
  it: 'IT and software',
  finance: 'Finance and insurance',
  consulting: 'Consulting',
  trading: 'Trading',
  manufacturing: 'Manufacturing',
  consumer: 'Food and consumer goods',
  media: 'Advertising and media',
  retail: 'Retail and apparel',
  healthcare: 'Healthcare and pharma',
  construction: 'Real estate and construction',
  infrastructure: 'Energy and telecoms',
  transport: 'Transport and logistics',
  hospitality: 'Travel and hospitality',
  education: 'Education and HR',
  government: 'Government and non-profit',
  other: 'Other',
} as const;

export type Industry = keyof typeof INDUSTRY_NAMES;
export const INDUSTRIES = Object.keys(INDUSTRY_NAMES) as Industry[];
