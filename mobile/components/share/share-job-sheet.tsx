import type { Job } from '@hirebell/contracts/jobs';
import { setStringAsync } from 'expo-clipboard';
import { Platform, StyleSheet } from 'react-native';

import { CopyIcon, PrinterIcon, ShareNetworkIcon, WifiSlashIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useIsOnline } from '@/lib/offline/connectivity';
import { canShareLinks, shareLink } from '@/lib/platform/share';
import { spacing } from '@/lib/theme/metrics';

import { useFlyerDownload } from './use-flyer-download';

const MANUAL_COPY_DURATION_MS = 15_000;

const FLYER_OPTIONS = [
  { isBilingual: false, label: 'Print flyer', description: 'A sign with a QR code for your window' },
  { isBilingual: true, label: 'Print bilingual flyer', description: 'The same sign in English and Spanish' },
];

interface ShareJobSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  job: Pick<Job, 'id' | 'title' | 'shortUrl'>;
}

function showManualCopyToast(text: string): void {
  showToast(`That didn’t work here. Select and copy this instead: ${text}`, MANUAL_COPY_DURATION_MS);
}

export function ShareJobSheet({ job, visible, onClose }: ShareJobSheetProps) {
  const { company } = useMembership();
  const isOnline = useIsOnline();
  const flyerDownload = useFlyerDownload(job);
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);

  const announcement = {
    title: `${job.title} at ${company.name}`,
    message: `${company.name} is hiring: ${job.title}. Apply in a minute:`,
    url: `${job.shortUrl}?source=share`,
  };

  async function copyText(text: string, confirmation: string): Promise<void> {
    const isCopied = await setStringAsync(text);
    onClose();
    if (isCopied) showToast(confirmation);
    else showManualCopyToast(text);
  }

  function shareAnnouncement(): void {
    if (canShareLinks())
      runAfterDismissal(() => shareLink(announcement).catch(() => showManualCopyToast(announcement.url)));
    else void copyText(`${announcement.message} ${announcement.url}`, 'Message copied. Paste it anywhere.');
  }

  return (
    <Sheet floating visible={visible} title="Share this job" onClose={onClose} onDismiss={onDismiss}>
      <Column style={styles.actions}>
        <ListRow
          icon={ShareNetworkIcon}
          label={canShareLinks() ? 'Send or post' : 'Copy a message to post'}
          description="For texts, group chats and social media"
          trailing={false}
          onPress={shareAnnouncement}
        />
        <ListRow
          icon={CopyIcon}
          tone="info"
          label="Copy short link"
          description={job.shortUrl.replace(/^https?:\/\//, '')}
          trailing={false}
          onPress={() => void copyText(job.shortUrl, 'Link copied')}
        />
        {FLYER_OPTIONS.filter(({ isBilingual }) => isOnline || !isBilingual).map(
          ({ isBilingual, label, description }) => (
            <ListRow
              key={label}
              icon={isOnline ? PrinterIcon : WifiSlashIcon}
              tone={isOnline ? 'success' : 'neutral'}
              label={label}
              description={isOnline ? description : 'Connect to print the flyer'}
              trailing={flyerDownload.isPending && flyerDownload.variables === isBilingual && <LoadingIndicator />}
              disabled={!isOnline || flyerDownload.isPending}
              // On iOS this sheet presents the share sheet, so closing it would dismiss that one instead.
              onPress={() =>
                flyerDownload.mutate(isBilingual, { onSettled: Platform.OS === 'ios' ? undefined : onClose })
              }
            />
          ),
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg },
});
