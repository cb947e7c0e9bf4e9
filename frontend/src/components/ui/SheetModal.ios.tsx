import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';

/** A few frames. iOS reports nothing about a modal that has been unmounted. */
const HANDOVER_MS = 60;

/**
 * iOS refuses to present a modal while another is being dismissed, as when a menu gives way to a form.
 * So a sheet fades in after a moment, and leaves without animation.
 */
export function SheetModal(props: ModalProps): ReactNode {
  const [stage, setStage] = useState<'waiting' | 'entering' | 'shown'>('waiting');

  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    const timer = setTimeout(() => setStage('entering'), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (stage === 'waiting') return null;
  return (
    <Modal
      {...props}
      transparent
      animationType={stage === 'shown' ? 'none' : 'fade'}
      onShow={() => setStage('shown')}
    />
  );
}

export function afterSheetCloses(action: () => void): void {
  setTimeout(action, HANDOVER_MS);
}
