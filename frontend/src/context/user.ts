import { createContext } from 'react';
import type { Access, User } from '@fifthset/domain';
import { useRequired } from './required';

export const UserContext = createContext<User | null>(null);
export const AccessContext = createContext<Access | null>(null);

export function useSignedInUser(): User {
  return useRequired(UserContext);
}

/** What the signed-in user may do. It follows the server live. */
export function useAccess(): Access {
  return useRequired(AccessContext);
}
