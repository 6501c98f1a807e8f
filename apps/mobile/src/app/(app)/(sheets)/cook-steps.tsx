export { StepsSheet as default } from '../../../features/cook/steps-sheet.tsx';
