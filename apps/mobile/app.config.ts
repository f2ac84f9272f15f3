import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Field Repair',
  slug: 'field-repair-dispatch',
  scheme: 'fieldrepair',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
