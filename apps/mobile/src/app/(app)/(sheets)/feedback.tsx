export { FeedbackSheet as default } from '../../../features/feedback/feedback-sheet.tsx';
