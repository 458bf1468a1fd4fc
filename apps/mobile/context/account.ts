import type { Account } from '@alumni/contract';
import { createContext } from 'react';

/** Null while signed out. */
export const AccountContext = createContext<Account | null>(null);
