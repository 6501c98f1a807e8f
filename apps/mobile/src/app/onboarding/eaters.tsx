export { EatersStepScreen as default } from '../../features/onboarding/eaters-step-screen.tsx';
