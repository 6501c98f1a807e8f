export { SwapSheet as default } from '../../../../features/plan-week/swap-sheet.tsx';
