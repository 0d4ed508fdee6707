export interface RateCard {
  id: string;
  role: string;
  dayRate: number;
  /** A code or a sign, as the user gave it. Nothing is converted. */
  currency: string;
  otMultiplier: number;
}
