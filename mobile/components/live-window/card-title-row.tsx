import type { ReactNode } from 'react';

import { InlineIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { CaretRightIcon, type IconComponent } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import type { Tone } from '@/lib/theme/colors';

interface CardTitleRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The first row of a card that opens another screen. */
export function CardTitleRow({ icon, tone, title, subtitle, children }: CardTitleRowProps) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap rowGap="xs" justify="space-between">
        <Column style={flexStyles.shrink}>
          <AppText variant="cardTitle">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </Column>
        {children}
      </Row>
      <InlineIcon icon={CaretRightIcon} size={16} />
    </Row>
  );
}
