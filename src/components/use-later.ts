import { useDeferredValue } from 'react';

/** False for a component's first frame, so that what starts out of view does not hold up what is in it. */
export const useLater = () => useDeferredValue(true, false);
