export { RenameCollectionSheet as default } from '../../../features/collections/rename-collection-sheet.tsx';
