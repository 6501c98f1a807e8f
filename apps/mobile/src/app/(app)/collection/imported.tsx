export { ImportedCollectionScreen as default } from '../../../features/collections/imported-collection-screen.tsx';
