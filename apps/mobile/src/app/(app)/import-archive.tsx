export { ArchiveScreen as default } from '../../features/archive-import/archive-screen.tsx';
