import { formatCardExpiry, type SavedCard } from '@hirebell/contracts/cards';

import { Notice } from '@/components/ui/notice';

export function CardExpiryNotice({ card }: { card: SavedCard }) {
  if (card.expiryStatus === 'valid') return null;
  return card.expiryStatus === 'expired' ? (
    <Notice tone="warning" title="Your card has expired" text="Replace it before you pay for a post." />
  ) : (
    <Notice
      tone="warning"
      title="Your card expires soon"
      text={`It works through ${formatCardExpiry(card)}. Replace it so that your next post isn’t held up.`}
    />
  );
}
