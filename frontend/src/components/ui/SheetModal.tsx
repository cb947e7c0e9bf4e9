import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

export function SheetModal(props: ModalProps): ReactNode {
  return <Modal {...props} transparent statusBarTranslucent navigationBarTranslucent animationType="fade" />;
}

/** Runs something that may present a picker or the share sheet, once a sheet that was just closed is out of its way. */
export function afterSheetCloses(action: () => void): void {
  action();
}
