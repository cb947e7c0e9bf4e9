import type { ReactNode } from 'react';
import { Input, type InputProps } from '../ui';

export function EmailInput(props: InputProps): ReactNode {
  return <Input inputMode="email" autoCapitalize="none" autoComplete="email" autoCorrect={false} {...props} />;
}
