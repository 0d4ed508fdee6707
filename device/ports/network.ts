export interface NetworkPort {
  isOnline(): Promise<boolean>;
  /** Calls `listener` once the present state is known, then on every change. */
  watch(listener: (online: boolean) => void): () => void;
}
