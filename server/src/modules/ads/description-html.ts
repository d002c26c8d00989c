import { parseDescription } from '@hirebell/contracts/description';

import { renderTemplate } from '../../platform/assets/asset-files';

/** Renders a job description as HTML in which the user's text is escaped exactly once. */
export function renderDescriptionHtml(description: string): string {
  return renderTemplate('description', { blocks: parseDescription(description) });
}
