import { createNativeServices } from '@weeknight/mobile/adapters/create-native-services.ts';
import { AppRoot } from '@weeknight/mobile/app-root.tsx';
import { createServices } from '@weeknight/mobile/services/services.ts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl = `http://${metroHostname}:3000`;
const services = createServices(createNativeServices(apiUrl));

registerRootComponent(() => <AppRoot services={services} />);
