import { httpsCallable, type Functions } from 'firebase/functions';
import { withoutUndefined, type Call, type CallOutput } from '@fifthset/domain';
import { rethrow } from './firebaseErrors';

export function createCall(functions: Functions): Call {
  const api = httpsCallable(functions, 'fifthset-api');

  return async (name, input) => {
    const { data } = await api({ name, input: withoutUndefined(input) }).catch(rethrow);
    return data as CallOutput<typeof name>;
  };
}
