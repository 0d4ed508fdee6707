export interface SystemPort {
  /** How the user's locale writes one and a half. */
  decimalMark(): '.' | ',';
  /** Reports each change; the app starts in front. */
  watchForeground(listener: (inFront: boolean) => void): () => void;
  /** Android's back button. A listener returns true once it has handled the press. */
  watchBackButton(listener: () => boolean): () => void;
  watchUncaughtErrors(listener: (error: unknown) => void): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  hapticTick(): void;
  openSettings(): void;
}
