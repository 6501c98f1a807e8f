export { ProfileStepScreen as default } from '../../features/onboarding/profile-step-screen.tsx';
