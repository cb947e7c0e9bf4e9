import type { Area } from '../server/area';
import { publishCheckIn, publishRecentPain } from './publishWellness';

export const wellness = {
  reactions: { wellness: publishCheckIn, painEntries: publishRecentPain },
  async erase(userId, { db }) {
    await db.deleteAll('wellness', { where: [['athleteId', '==', userId]] });
    await db.deleteAll('painEntries', { where: [['athleteId', '==', userId]] });
  },
} satisfies Area;
