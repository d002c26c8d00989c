import { darkColors, lightColors } from '@hirebell/contracts/design-tokens';

import { renderTemplate } from '../assets/asset-files';
import { fontStylesheet, markImage } from '../assets/web-assets';
import type { ServerSettings } from '../context';

/** Renders server/assets/templates/mail/<templateName>.eta. docs/architecture.md has what mail clients require. */
export function renderMailHtml(
  { publicUrl }: ServerSettings,
  templateName: 'notice' | 'message',
  data: object,
): string {
  return renderTemplate(`mail/${templateName}`, {
    ...data,
    lightColors,
    darkColors,
    fontStylesheetUrl: publicUrl + fontStylesheet.url,
    markImageUrl: publicUrl + markImage.url,
  });
}
