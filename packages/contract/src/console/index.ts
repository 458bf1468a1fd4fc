import { caseRoutes } from './cases';
import { logRoutes } from './log';
import { staffRoutes } from './staff';
import { userRoutes } from './users';
import { verificationRoutes } from './verification';
import { wordListRoutes } from './word-list';

export * from './cases';
export * from './log';
export type { MarkedText } from './parts';
export * from './staff';
export * from './users';
export * from './verification';
export * from './word-list';

export const consoleRoutes = {
  ...staffRoutes,
  ...verificationRoutes,
  ...caseRoutes,
  ...userRoutes,
  ...wordListRoutes,
  ...logRoutes,
};
export type ConsoleRoutes = typeof consoleRoutes;
