/** Push notifications. The app calls `register` after sign-in; Functions call `notify`. */
export interface Notifier {
  register(): Promise<void>;
  notify(userId: string, title: string, body: string): Promise<void>;
}
