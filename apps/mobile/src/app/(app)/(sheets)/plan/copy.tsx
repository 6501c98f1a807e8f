export { CopyWeekSheet as default } from '../../../../features/plan/copy-week-sheet.tsx';
