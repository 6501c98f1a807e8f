import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/adapters/create-native-services.ts';
import { AppRoot } from './src/app-root.tsx';
import { parseApiUrl } from './src/services/parse-api-url.ts';
import { createServices } from './src/services/services.ts';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createServices(createNativeServices(apiUrl));

registerRootComponent(() => <AppRoot services={services} />);
