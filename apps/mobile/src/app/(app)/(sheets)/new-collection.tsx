export { NewCollectionSheet as default } from '../../../features/collections/new-collection-sheet.tsx';
