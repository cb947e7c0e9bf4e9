import { createContext } from 'react';
import type { Feedback } from '../types/feedback';
import { useRequired } from './required';

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequired(FeedbackContext);
}
