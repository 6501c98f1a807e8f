export { ReviewSheet as default } from '../../../features/grocery/review/review-sheet.tsx';
