import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Drehpunkt', slug: 'drehpunkt', scheme: 'drehpunkt', platforms: ['ios', 'android'] };

export default config;
