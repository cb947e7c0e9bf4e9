import type { Handler } from '../server/area';
import { changeEvents } from './changeEvents';

/** Marks and ratings stay but count nothing, so `cancelled: false` undoes it completely. */
export const cancelEvent: Handler<'cancelEvent'> = ({ cancelled, ...which }, context) =>
  changeEvents(context, which, (event) => ({ ...event, cancelled }));
