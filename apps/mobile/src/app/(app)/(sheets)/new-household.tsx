export { NewHouseholdSheet as default } from '../../../features/household/new-household-sheet.tsx';
