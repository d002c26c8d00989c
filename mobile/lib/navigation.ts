import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened by a link or a reload and has no history. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

let returnHref: Href = '/';

/** Sets the screen that opens after the next sign-in or sign-up. */
export function setReturnHref(href: Href): void {
  returnHref = href;
}

export function getReturnHref(): Href {
  return returnHref;
}
