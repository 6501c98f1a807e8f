export { EaterScreen as default } from '../../features/eaters/eater-screen.tsx';
