import { createNativeServices } from '@weeknight/mobile/adapters/create-native-services.ts';
import { AppRoot } from '@weeknight/mobile/app-root.tsx';
import { createServices } from '@weeknight/mobile/services/services.ts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { DevApi } from '../dev-api.ts';
import { FakeBillingClient } from '../fakes/app/fake-billing-client.ts';
import { createFakePlatformSignIns } from '../fakes/app/fake-platform-sign-ins.tsx';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl = `http://${metroHostname}:3000`;
const nativeServices = createNativeServices(apiUrl);
const services = createServices({
  ...nativeServices,
  billingClient: new FakeBillingClient(new DevApi(apiUrl), nativeServices.dialogPresenter),
  platformSignIns: createFakePlatformSignIns(nativeServices.dialogPresenter),
});

registerRootComponent(() => <AppRoot services={services} />);
