export { AddToPlanSheet as default } from '../../../../features/plan/add-to-plan-sheet.tsx';
