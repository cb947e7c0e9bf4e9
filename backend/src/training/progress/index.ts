import type { Area } from '../../server/area';
import { followSession } from './followSession';

export const progress = {
  reactions: { sessions: followSession },

  async erase(userId, { db }) {
    const owned = { where: [['athleteId', '==', userId]] } as const;
    await db.deleteAll('sessions', owned, ['setLogs']);
    await db.deleteAll('exerciseStats', owned);
    await db.deleteAll('exerciseRecords', owned);
  },
} satisfies Area;
