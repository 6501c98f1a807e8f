export { CookingHistoryScreen as default } from '../../features/cook/history/cooking-history-screen.tsx';
