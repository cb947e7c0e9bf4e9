import { z } from 'zod';
import { field } from '../common';

export const guardianLinkSchema = z.object({
  id: field.id,
  minorId: field.id,
  minorName: field.name,
  guardianId: field.id.nullable(),
  guardianName: field.name.nullable(),
  guardianEmail: field.email,
  status: z.enum(['invited', 'active', 'revoked']),
  sharesHealth: z.boolean(),
});
export type GuardianLink = z.infer<typeof guardianLinkSchema>;
