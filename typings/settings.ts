export type Units = 'metric' | 'imperial';
export type Appearance = 'auto' | 'light' | 'dark';

export interface Preferences {
  analytics: boolean;
  units: Units;
  mainsHz: 50 | 60;
  appearance: Appearance;
  onboarded: boolean;
}
