import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Column, flexStyles, Row } from './layout';

export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Column gap="md">
      <Row>
        <AppText role="heading" aria-level={2} variant="section" style={flexStyles.fill}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
