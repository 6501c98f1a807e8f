export { BrowseScreen as default } from '../../../features/browse/browse-screen.tsx';
