export { DietsSheet as default } from '../../../features/settings/diets-sheet.tsx';
