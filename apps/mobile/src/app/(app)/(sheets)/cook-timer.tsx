export { TimerSheet as default } from '../../../features/cook/timer-sheet.tsx';
