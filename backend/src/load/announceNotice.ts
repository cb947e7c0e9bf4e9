import type { Announcer } from '../server/area';

/** A push shows on a locked screen and passes through a vendor, so it names neither the athlete nor the reason. */
export const announceNotice: Announcer<'inbox'> = async ({ parentId, before, after }, { db }) => {
  if (before || !after || !parentId) return [];

  const [coach, athlete] = await Promise.all([db.get('users', parentId), db.get('access', after.athleteId)]);
  if (!coach?.notify.highRisk || !athlete?.coachIds.includes(coach.id)) return [];
  return [
    { userId: coach.id, title: 'New alert', body: 'One of your athletes needs a look. Open Fifth Set to see who.' },
  ];
};
