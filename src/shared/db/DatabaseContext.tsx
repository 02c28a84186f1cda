import { createContext } from 'react';

import { useRequired } from '@/shared/react/useRequired';

import type { Database } from './database';

export const DatabaseContext = createContext<Database | null>(null);

export const useDatabase = (): Database => useRequired(DatabaseContext);
