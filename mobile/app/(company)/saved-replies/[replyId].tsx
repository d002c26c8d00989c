import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SavedReplyForm } from '@/components/messages/saved-reply-form';
import { useSavedReplies } from '@/components/messages/use-saved-replies';
import { NavigationHeader } from '@/components/navigation/headers';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';

export default function SavedReplyRoute() {
  const { replyId } = useLocalSearchParams<{ replyId: string }>();
  const { query, replies } = useSavedReplies();
  const listedReply = replies.find(({ id }) => id === replyId);
  // The form stays open, with its text, when the reply is deleted meanwhile.
  const [reply, setReply] = useState(listedReply);
  if (listedReply && !reply) setReply(listedReply);

  if (reply || replyId === 'new') return <SavedReplyForm reply={reply} />;
  if (query.data && !query.isFetching) return <Redirect href="/saved-replies" />;
  return (
    <Screen header={<NavigationHeader title="Edit reply" fallbackHref="/saved-replies" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
