import { useState } from 'react';
import { randomId } from '@fifthset/domain';

/** The same while a form is open, so that the server can tell a retry from a second request. */
export function useRequestId(): string {
  const [requestId] = useState(() => randomId());
  return requestId;
}
