import type { Area } from '../../server/area';

export const plans = {
  async erase(userId, { db }) {
    await db.deleteAll('plans', { where: [['ownerId', '==', userId]] });
    await db.deleteAll('exercises', { where: [['ownerId', '==', userId]] });
  },
} satisfies Area;
