export { CookScreen as default } from '../../../features/cook/cook-screen.tsx';
