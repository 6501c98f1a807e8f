export { JoinHouseholdSheet as default } from '../../../features/household/join-household-sheet.tsx';
