import { indexedDbStorage } from './indexed-db-storage';
import type { Storage } from './storage';

export function deviceStorage(suffix = ''): Storage {
  return indexedDbStorage(`safe-spending-planner${suffix}`);
}
