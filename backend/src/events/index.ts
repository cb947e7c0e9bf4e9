import type { Area } from '../server/area';
import { cancelEvent } from './cancelEvent';
import { createEvent } from './createEvent';
import { editEvent } from './editEvent';
import { eraseFromEvents } from './eraseFromEvents';
import { markAttendance } from './markAttendance';
import { rateEvent } from './rateEvent';

export const events = {
  handlers: { cancelEvent, createEvent, editEvent, markAttendance, rateEvent },
  erase: eraseFromEvents,
} satisfies Area;
