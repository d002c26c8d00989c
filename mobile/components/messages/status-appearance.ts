import type { ColorName } from '@hirebell/contracts/design-tokens';
import type { MessageStatus } from '@hirebell/contracts/messages';

import { CheckIcon, ChecksIcon, ClockIcon, WarningCircleIcon, type IconComponent } from '@/components/ui/icons';

export const STATUS_APPEARANCE: Record<MessageStatus, { label: string; icon: IconComponent; color: ColorName }> = {
  queued: { label: 'Queued', icon: ClockIcon, color: 'onSurfaceVariant' },
  sent: { label: 'Sent', icon: CheckIcon, color: 'onSurfaceVariant' },
  delivered: { label: 'Delivered', icon: ChecksIcon, color: 'onSurfaceVariant' },
  failed: { label: 'Failed', icon: WarningCircleIcon, color: 'error' },
};
