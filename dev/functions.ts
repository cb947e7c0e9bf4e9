import { createFunctions } from '@fifthset/backend/src/createFunctions';

export const fifthset = createFunctions({ notifier: null, media: null });
