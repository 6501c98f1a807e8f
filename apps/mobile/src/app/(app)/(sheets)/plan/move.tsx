export { MoveEntrySheet as default } from '../../../../features/plan/move-entry-sheet.tsx';
