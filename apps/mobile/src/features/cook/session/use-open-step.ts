import { usePathname, useRouter } from 'expo-router';
import { useCookStore } from './use-cook-session.ts';

/** Returns a function that shows a step of the unfinished session, from any route. */
export function useOpenStep(): (stepIndex: number) => void {
  const store = useCookStore();
  // Unlike the imported `router`, this one works during the first render, as a cold start needs.
  const router = useRouter();
  const pathname = usePathname();
  return (stepIndex) => {
    store.sendEvent({ type: 'openStep', stepIndex });
    if (pathname === '/cook-steps') router.dismissTo('/cook');
    else if (pathname !== '/cook') router.navigate('/cook');
  };
}
