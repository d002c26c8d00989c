import { FORMER_MEMBER_NAME } from '@hirebell/contracts/applicants';

import { DocumentRow } from '@/components/documents/document-row';
import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { Column, Row } from '@/components/ui/layout';
import { useMembership } from '@/context/session-provider';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { formatTime } from '@/lib/time-text';

import { FullEmailButton } from './full-email-button';
import { LinkedText } from './linked-text';
import { MessageFailure } from './message-failure';
import { STATUS_APPEARANCE } from './status-appearance';
import type { ThreadMessage } from './use-thread';

/** Names the sender unless it is the expected one: the user, or the candidate at their usual address. */
function getSenderLabel(message: ThreadMessage, userId: string): string | null {
  if (message.direction === 'out')
    return message.senderUserId === userId ? null : (message.senderName ?? FORMER_MEMBER_NAME);
  return message.isAutoReply ? 'Automatic reply' : message.senderEmail && `From ${message.senderEmail}`;
}

export function MessageItem({ message }: { message: ThreadMessage }) {
  const styles = useStyles();
  const { user, company } = useMembership();
  const { id, body, attachments, status } = message;
  const isOutbound = message.direction === 'out';
  const details = [getSenderLabel(message, user.id), formatTime(message.createdAt, company.timeZone)];

  return (
    <Column role="article" gap="xs" style={isOutbound ? styles.outboundItem : styles.inboundItem}>
      <Column gap="sm" style={[styles.bubble, isOutbound ? styles.outboundBubble : styles.inboundBubble]}>
        {body !== '' && <LinkedText text={body} color={isOutbound ? 'onPrimary' : undefined} />}
        {body === '' && attachments.length === 0 && <AppText color="onSurfaceVariant">This email was empty.</AppText>}
        {attachments.map((attachment) => (
          <DocumentRow key={attachment.id} document={attachment} />
        ))}
        {message.hasFullText && <FullEmailButton messageId={id} />}
      </Column>
      <Row wrap rowGap="xs" justify={isOutbound ? 'flex-end' : 'flex-start'} style={styles.details}>
        <AppText
          variant="metadata"
          weight="regular"
          color="onSurfaceVariant"
          align={isOutbound ? 'right' : undefined}
          style={styles.sender}
        >
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {isOutbound && <IconLabel {...STATUS_APPEARANCE[status]} />}
      </Row>
      {status === 'failed' && <MessageFailure message={message} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  outboundItem: { alignItems: 'flex-end', marginLeft: '14%' },
  inboundItem: { alignItems: 'flex-start', marginRight: '14%' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  outboundBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  inboundBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  sender: { maxWidth: '100%' },
  details: { maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
