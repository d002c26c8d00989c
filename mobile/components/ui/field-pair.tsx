import type { ReactNode } from 'react';

import { useHasLargeText } from '@/lib/theme/font-scale';

import { Column, Row } from './layout';

/** Two short fields side by side, or stacked with large text. */
export function FieldPair({ children: [firstField, secondField] }: { children: [ReactNode, ReactNode] }) {
  const fieldStyle = { flexGrow: 1, flexBasis: useHasLargeText() ? '100%' : '40%' } as const;
  return (
    <Row wrap gap="md" rowGap="lg" align="flex-start">
      <Column style={fieldStyle}>{firstField}</Column>
      <Column style={fieldStyle}>{secondField}</Column>
    </Row>
  );
}
