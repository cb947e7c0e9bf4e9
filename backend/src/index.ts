import { createFunctions } from './createFunctions';

// Fifth Set names no push or media vendor. docs/deployment.md shows how to plug one in here.
export const fifthset = createFunctions({ notifier: null, media: null });
