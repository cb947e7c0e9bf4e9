import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Dialog, Toast } from '../components/ui';
import { FeedbackContext } from '../context/feedback';
import type { Feedback, Message, Question } from '../types/feedback';

interface OpenDialog {
  content: Message | Question;
  resolve?: (confirmed: boolean) => void;
}

/** Shows the dialogs, one at a time, and the latest toast, above every screen. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [[dialog], setDialogs] = useState<OpenDialog[]>([]);
  const [toast, setToast] = useState<{ id: number; text: string; onUndo?: () => void } | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (content) => new Promise((resolve) => setDialogs((open) => [...open, { content, resolve }])),
      tell: (content) => setDialogs((open) => [...open, { content }]),
      toast: (text, onUndo) => setToast((last) => ({ id: (last?.id ?? 0) + 1, text, onUndo })),
    }),
    [],
  );

  function answer(confirmed: boolean): void {
    setDialogs((open) => open.filter((other) => other !== dialog));
    dialog?.resolve?.(confirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast key={toast.id} text={toast.text} onUndo={toast.onUndo} onHide={hideToast} />}
      {dialog && <Dialog content={dialog.content} onAnswer={answer} />}
    </FeedbackContext>
  );
}
