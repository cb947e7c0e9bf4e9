import { useMemo } from 'react';
import { contactsOf, type Contact } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useMembers } from '../teams/useMembers';
import { useDocumentUnion } from '../useDocuments';

const ACTIVE = ['status', '==', 'active'] as const;

export function useContacts(): Loadable<Contact[]> {
  const { id: userId, teamIds } = useAccess();
  const members = useMembers(teamIds);
  const links = useDocumentUnion('guardianLinks', [
    { where: [['minorId', '==', userId], ACTIVE] },
    { where: [['guardianId', '==', userId], ACTIVE] },
  ]);

  return useMemo(
    () => mapLoadable(allLoaded({ members, links }), (loaded) => contactsOf(userId, loaded.members, loaded.links)),
    [members, links, userId],
  );
}
