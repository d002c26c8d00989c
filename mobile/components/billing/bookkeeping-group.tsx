import { formatStatementTotals } from '@hirebell/contracts/bookkeeping';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { EnvelopeSimpleIcon, FilePdfIcon, FileTextIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { bookkeepingQuery, downloadStatement } from '@/lib/api/receipts';

import { ReceiptEmailSheet } from './receipt-email-sheet';

const STATEMENT_FORMATS = [
  { format: 'pdf', label: 'PDF', description: 'To print or forward', icon: FilePdfIcon },
  { format: 'csv', label: 'CSV', description: 'For a spreadsheet or accounting app', icon: FileTextIcon },
] as const;

function StatementRow({ year, totalText }: { year: number; totalText: string }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const download = useMutation({ mutationFn: downloadStatement, onError: showErrorToast });
  const title = `${year} statement`;
  return (
    <>
      <ListRow
        icon={FileTextIcon}
        label={title}
        description={totalText}
        trailing={download.isPending ? <LoadingIndicator size={16} /> : undefined}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        title={title}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        actions={STATEMENT_FORMATS.map(({ format, ...row }) => ({
          ...row,
          onPress: () => download.mutate({ year, format }),
        }))}
      />
    </>
  );
}

export function BookkeepingGroup() {
  const { country } = useMembership().company;
  const { data: bookkeeping } = useScreenQuery(bookkeepingQuery);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  if (!bookkeeping) return null;

  const { statements, receiptEmail } = bookkeeping;
  return (
    <>
      <ListGroup>
        {statements
          .filter(({ isEmpty }) => !isEmpty)
          .map(({ year, totals }) => (
            <StatementRow key={year} year={year} totalText={formatStatementTotals(totals, country)} />
          ))}
        <ListRow
          icon={EnvelopeSimpleIcon}
          label="Receipt copies"
          description={receiptEmail ?? 'For your bookkeeper'}
          truncateDescription
          actionLabel={receiptEmail ? 'Change' : 'Add'}
          onPress={() => setIsEditingEmail(true)}
        />
      </ListGroup>
      <ReceiptEmailSheet
        receiptEmail={receiptEmail}
        visible={isEditingEmail}
        onClose={() => setIsEditingEmail(false)}
      />
    </>
  );
}
