/** Told how far long work has come. It may be called often. */
export type Progress = (text: string) => void;
