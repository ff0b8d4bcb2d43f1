export type Settings = {
  displayUnit: 'g' | 'oz';
  appearance: 'system' | 'light' | 'dark';
  hasLargeControls: boolean;
  hasHaptics: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  displayUnit: 'g',
  appearance: 'system',
  hasLargeControls: false,
  hasHaptics: true,
};
