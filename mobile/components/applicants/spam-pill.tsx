import { WarningIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';

export const POSSIBLE_SPAM_LABEL = 'Possible spam';

export function SpamPill() {
  return (
    <Row>
      <StatusPill tone="warning" icon={WarningIcon} label={POSSIBLE_SPAM_LABEL} />
    </Row>
  );
}
