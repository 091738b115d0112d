import { type Href, router } from 'expo-router';

/** Goes back, or to `fallback` when there is no history, as after a link in a mail. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
