export { RenameHouseholdSheet as default } from '../../../features/household/rename-household-sheet.tsx';
