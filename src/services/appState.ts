export interface AppStateService {
  isForeground(): boolean;
  /** Reports each transition between foreground and background. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
