import type { Area } from '../server/area';

export const tabata = {
  erase: (userId, { db }) => db.deleteAll('tabataTemplates', { where: [['ownerId', '==', userId]] }),
} satisfies Area;
