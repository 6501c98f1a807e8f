export { SignInCodeScreen as default } from '../../features/sign-in/sign-in-code-screen.tsx';
