import { router } from 'expo-router';

/** Goes back, or to the first screen when a link opened this one directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
