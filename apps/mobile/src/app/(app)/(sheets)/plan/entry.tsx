export { EntrySheet as default } from '../../../../features/plan/entry-sheet.tsx';
