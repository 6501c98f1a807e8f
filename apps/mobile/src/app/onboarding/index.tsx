export { DietsStepScreen as default } from '../../features/onboarding/diets-step-screen.tsx';
