export { ChooseEntrySheet as default } from '../../../../features/plan/choose-entry-sheet.tsx';
