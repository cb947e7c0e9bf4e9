import { createFunctions } from '@fifthset/backend/src/createFunctions';
import { pushLog, sharedMedia } from './standIns/serverClient';

const standIns = String(process.env.FIFTHSET_STAND_INS);

export const fifthset = createFunctions({ notifier: pushLog(standIns), media: sharedMedia(standIns) });
