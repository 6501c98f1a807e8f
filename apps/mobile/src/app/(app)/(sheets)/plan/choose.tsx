export { ChooseDinnerSheet as default } from '../../../../features/plan/choose-dinner-sheet.tsx';
