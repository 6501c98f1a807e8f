import { usePathname, useRouter } from 'expo-router';

/** Returns a function that shows the unfinished session at its current step, from any route. */
export function useOpenCookMode(): () => void {
  // Unlike the imported `router`, this one works during the first render, as a cold start needs.
  const router = useRouter();
  const pathname = usePathname();
  return () => {
    if (pathname.startsWith('/cook-')) router.dismissTo('/cook');
    else if (pathname !== '/cook') router.navigate('/cook');
  };
}
