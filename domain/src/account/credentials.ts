import { z } from 'zod';
import { field } from '../common';

export const MIN_PASSWORD_LENGTH = 8;

export const passwordResetSchema = z.object({ email: field.email });
export const signInSchema = passwordResetSchema.extend({ password: z.string().min(1) });
export const signUpSchema = passwordResetSchema.extend({ password: z.string().min(MIN_PASSWORD_LENGTH).max(200) });
export type Credentials = z.infer<typeof signInSchema>;
