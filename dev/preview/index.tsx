import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DeviceFrame } from './device-frame.tsx';
import { startApp } from './start-app.tsx';

const MIN_WIDTH_FOR_FRAME = 820;

if (window.innerWidth >= MIN_WIDTH_FOR_FRAME) registerRootComponent(DeviceFrame);
else startApp();
