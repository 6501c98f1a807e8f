export { HandsFreeScreen as default } from '../../features/hands-free/hands-free-screen.tsx';
