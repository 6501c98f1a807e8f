export { StepsSheet as default } from '../../../features/cook/steps/steps-sheet.tsx';
