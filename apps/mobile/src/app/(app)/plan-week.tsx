export { PlanWeekScreen as default } from '../../features/plan-week/plan-week-screen.tsx';
