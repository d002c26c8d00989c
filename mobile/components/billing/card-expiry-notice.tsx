import type { SavedCard } from '@hirebell/contracts/cards';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

const NOTICE_TEXTS = {
  expired: { title: 'Your card has expired', text: 'Replace it before you pay for a post.' },
  expiring: { title: 'Your card expires soon', text: 'Replace it so that your next post isn’t held up.' },
};

export function CardExpiryNotice({ card, children }: { card: SavedCard; children?: ReactNode }) {
  if (card.expiryStatus === 'valid') return null;
  return (
    <Notice tone="warning" {...NOTICE_TEXTS[card.expiryStatus]}>
      {children}
    </Notice>
  );
}
