export { ChooseEntrySheet as default } from '../../../../features/recipe-picker/choose-entry-sheet.tsx';
