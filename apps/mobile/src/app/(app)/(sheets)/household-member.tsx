export { MemberSheet as default } from '../../../features/household/member-sheet.tsx';
