import { MAX_SAVED_REPLIES } from '@hirebell/contracts/saved-replies';
import { normalizeSingleLineText } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { useSavedReplies } from '@/components/messages/use-saved-replies';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ChatCircleIcon, ChatTextIcon, PlusIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';

export default function SavedRepliesRoute() {
  const { query, replies } = useSavedReplies();
  const isFull = replies.length >= MAX_SAVED_REPLIES;

  function renderContent() {
    if (replies.length === 0 && !query.data) return <QueryFallback query={query} />;
    if (replies.length === 0) {
      return (
        <EmptyState
          illustration={<SpotIllustration icon={ChatCircleIcon} />}
          title="No saved replies yet"
          text="Write directions or a trial shift invite once. Anyone on your team can then use it with a tap."
        />
      );
    }
    return (
      <>
        <AppText color="onSurfaceVariant">Your whole team sees these above the message box.</AppText>
        <ListGroup>
          {replies.map(({ id, title, body, isDecline }) => (
            <ListRow
              key={id}
              truncateDescription
              icon={ChatTextIcon}
              label={title}
              description={normalizeSingleLineText(body)}
              value={isDecline ? 'Decline' : undefined}
              onPress={() => router.push(`/saved-replies/${id}`)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      header={<NavigationHeader title="Saved replies" fallbackHref="/inbox" />}
      footer={
        <AppButton
          icon={isFull ? undefined : PlusIcon}
          label={isFull ? 'Delete one to add another' : 'New reply'}
          disabled={isFull}
          onPress={() => router.push('/saved-replies/new')}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
