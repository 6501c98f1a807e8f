export { TextEntrySheet as default } from '../../../../features/plan/text-entry-sheet.tsx';
