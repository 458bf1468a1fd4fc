import type { FieldProps } from './field';

/** Values are wall-clock text with no zone: `2027-04-01` for a date, `18:30` for a time, empty for none. */
export interface WhenFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  /** The first date that can be picked. */
  earliest?: string;
}
