export interface Message {
  title: string;
  message?: string;
}

export interface Question extends Message {
  /** The verb on the button that says yes. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export interface Feedback {
  /** A question in the app's own dialog. Resolves with the answer. */
  confirm: (question: Question) => Promise<boolean>;
  /** A dialog with one button. */
  tell: (message: Message) => void;
  /** A line at the bottom that goes by itself, with an Undo button if given something to undo. */
  toast: (text: string, onUndo?: () => void) => void;
}
