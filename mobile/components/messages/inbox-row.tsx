import { formatElapsedTime } from '@hirebell/contracts/dates';
import { normalizeSingleLineText } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { CountBubble } from '@/components/ui/count-bubble';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useMembership } from '@/context/session-provider';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { STATUS_APPEARANCE } from './status-appearance';
import type { InboxEntry } from './use-inbox';

function formatPreview({ body, status, isAutoReply, hasAttachments }: InboxEntry['lastMessage']): string {
  const text = normalizeSingleLineText(body) || (hasAttachments ? 'Sent an attachment' : 'Sent an empty email');
  if (status === 'failed') return `Failed: ${text}`;
  return isAutoReply ? `Automatic reply: ${text}` : text;
}

export function InboxRow({ entry, jobLabel, now }: { entry: InboxEntry; jobLabel: string; now: Date }) {
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  const { applicantId, applicantName, unreadCount, lastMessage } = entry;
  const isUnread = unreadCount > 0;
  const preview = formatPreview(lastMessage);
  const elapsedTime = formatElapsedTime(lastMessage.createdAt, now, timeZone);
  const { icon, color } = STATUS_APPEARANCE[lastMessage.status];

  return (
    <Touchable
      aria-label={[applicantName, isUnread && `${unreadCount} unread`, jobLabel, preview, elapsedTime]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/applicants/${applicantId}/conversation`)}
      style={styles.row}
    >
      <InitialsAvatar name={applicantName} size={48} />
      <Column fill style={styles.lines}>
        <Row wrap rowGap="xs" justify="space-between">
          <AppText
            variant="cardTitle"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={2}
            style={flexStyles.shrink}
          >
            {applicantName}
          </AppText>
          <AppText variant="metadata" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {elapsedTime}
          </AppText>
        </Row>
        <AppText variant="metadata" color="primary" numberOfLines={1}>
          {jobLabel}
        </AppText>
        <Row gap="xs">
          {lastMessage.direction === 'out' && <AppIcon icon={icon} color={color} size={16} />}
          <AppText
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread && lastMessage.status !== 'failed' ? 'onSurface' : color}
            numberOfLines={2}
            style={flexStyles.fill}
          >
            {preview}
          </AppText>
          <CountBubble count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  lines: { gap: 2 },
}));
