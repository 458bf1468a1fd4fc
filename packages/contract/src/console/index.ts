import { caseRoutes } from './cases';
import { staffRoutes } from './staff';
import { verificationRoutes } from './verification';
import { wordListRoutes } from './word-list';

export * from './cases';
export * from './staff';
export * from './verification';

export const consoleRoutes = { ...verificationRoutes, ...caseRoutes, ...wordListRoutes, ...staffRoutes };
