import type { Role } from './people';

export interface Preset {
  id: number;
  text: string;
}

// Requests store a preset's position, so a sentence may be reworded but not moved.
const TO_WORKER = [
  'May I ask about your daily work?',
  'Could you tell me how you chose your company?',
  'I would like to hear how you prepared for interviews.',
  'Could you give me advice on my entry sheet?',
  'I am researching your industry. May I ask a few questions?',
  'Would you have time for a short visit, online or in person?',
];
const WORKER_TO_STUDENT = [
  'I would be glad to tell you about my daily work.',
  'I work in an industry that interests you. Do you have any questions?',
  'Would you like advice on your entry sheet?',
  'I can share how I prepared for interviews, if that would help.',
  'Would you like to hear what my company is really like?',
  'I have time for a short career talk, if you would like one.',
];
const BETWEEN_STUDENTS = [
  'Shall we share job-hunting information?',
  'We are aiming for the same industry. Shall we talk?',
  'Would you like to practise interviews together?',
  'Shall we read each other’s entry sheets?',
  'May I ask about your internship experience?',
  'How is your job hunt going? I would like to compare notes.',
];

export const PRESET_COUNT = TO_WORKER.length;

export function presetsFor(from: Role, to: Role): Preset[] {
  const texts = to === 'worker' ? TO_WORKER : from === 'worker' ? WORKER_TO_STUDENT : BETWEEN_STUDENTS;
  return texts.map((text, index) => ({ id: index + 1, text }));
}

export function presetText(from: Role, to: Role, presetId: number): string {
  return presetsFor(from, to)[presetId - 1]?.text ?? '';
}
