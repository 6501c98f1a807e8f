export { CalibrationScreen as default } from '../../../features/hands-free/calibration-screen.tsx';
