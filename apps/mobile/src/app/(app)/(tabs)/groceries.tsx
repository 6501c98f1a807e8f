export { GroceryScreen as default } from '../../../features/grocery/grocery-screen.tsx';
