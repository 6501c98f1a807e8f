export { NightSheet as default } from '../../../../features/plan/night-sheet.tsx';
