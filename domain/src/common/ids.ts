import { customAlphabet } from 'nanoid/non-secure';

/** Unique but not secret. It holds no underscore, which is what joins the parts of composite ids. */
export const randomId: (length?: number) => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

/** An id that names its owner, so that rules can check ownership without a lookup. */
export function newOwnedId(ownerId: string): string {
  return `${ownerId}_${randomId()}`;
}
