export interface SystemPort {
  /** How the user's locale writes one and a half. */
  decimalMark(): '.' | ',';
  /** Reports each change; the app starts in front. */
  watchForeground(listener: (inFront: boolean) => void): () => void;
  /** Android's back button. A listener returns true once it has handled the press. */
  watchBackButton(listener: () => boolean): () => void;
  /** A mouse wheel over the picture, as the factor of a pinch. A phone has none. */
  watchWheel?(listener: (factor: number) => void): () => void;
  watchUncaughtErrors(listener: (error: unknown) => void): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  hapticTick(): void;
  openSettings(): void;
}
