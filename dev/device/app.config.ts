import type { ExpoConfig } from 'expo/config';
import productionConfig from '../../apps/mobile/app.json';

/** The production configuration, with its asset paths made relative to this directory. */
const config: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig.expo).replaceAll('"./', '"../../apps/mobile/'),
);

export default { ...config, name: 'Weeknight Dev' } satisfies ExpoConfig;
