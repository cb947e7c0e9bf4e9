import type { Area } from '../server/area';
import { inParallel } from '../server/inParallel';
import { announceNotice } from './announceNotice';
import { forecastLoad } from './forecastLoad';
import { followCoaches, followParticipation, followSession, followProfile } from './reactions';
import { recomputeLoad } from './recompute';

export const load = {
  handlers: { forecastLoad },
  reactions: {
    sessions: followSession,
    participations: followParticipation,
    users: followProfile,
    access: followCoaches,
  },
  announcers: { inbox: announceNotice },

  /** The ratio can rise with no write, when a heavy day leaves the chronic window at the athlete's midnight. */
  async sweep(context) {
    const due = await context.db.pick('loadSummaries', [], { where: [['dayEndsAt', '<=', context.now]] });
    await inParallel(due, ({ id }) => recomputeLoad(id, context));
  },

  async erase(userId, { db }) {
    await db.deleteAll('dailyLoad', { where: [['athleteId', '==', userId]] });
    await db.deleteAll('inbox', { where: [['athleteId', '==', userId]] });
    await db.deleteAll('inbox', { parentId: userId });
  },
} satisfies Area;
