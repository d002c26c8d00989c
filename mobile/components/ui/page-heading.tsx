import { AppText } from './app-text';
import { Column } from './layout';

/** The left-aligned title and subtitle at the top of a form or a step. */
export function PageHeading({
  title,
  subtitle,
  variant = 'title',
}: {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'headline';
}) {
  return (
    <Column gap="xs">
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {subtitle && <AppText color="onSurfaceVariant">{subtitle}</AppText>}
    </Column>
  );
}
