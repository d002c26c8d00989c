import { formatInteger } from '@hirebell/contracts/text';
import type { ReactNode } from 'react';

import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { AppText } from './app-text';
import { Column, flexStyles, Row } from './layout';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  optional?: boolean;
  helperText?: string;
  errorText?: string;
}

interface CharacterCount {
  length: number;
  maxLength: number;
}

/** The label above an input, and the helper or error and the character count below it. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  helperText,
  errorText,
  count,
  children,
}: FieldFrameProps & { count?: CharacterCount; children: ReactNode }) {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <AppText variant="label">
          {label}
          {optional && <AppText color="onSurfaceVariant"> (optional)</AppText>}
        </AppText>
      )}
      {children}
      {Boolean(errorText ?? helperText ?? count) && (
        <Row align="flex-start">
          <AppText
            variant="metadata"
            weight={errorText ? 'medium' : 'regular'}
            role={errorText ? 'alert' : undefined}
            color={errorText ? 'error' : 'onSurfaceVariant'}
            style={flexStyles.fill}
          >
            {errorText ?? helperText}
          </AppText>
          {count && (
            <AppText
              variant="metadata"
              weight="regular"
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              color={count.length > count.maxLength ? 'error' : 'onSurfaceVariant'}
            >
              {`${formatInteger(count.length)} / ${formatInteger(count.maxLength)}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}
