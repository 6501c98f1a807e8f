export { UpdateRequiredScreen as default } from '../features/shell/update-required-screen.tsx';
