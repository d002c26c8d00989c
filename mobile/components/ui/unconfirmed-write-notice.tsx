import { useIsMutating } from '@tanstack/react-query';
import { View, type ViewProps } from 'react-native';

import { unconfirmedWriteCountStore } from '@/lib/api/request-outcome';
import { useIsOnline } from '@/lib/offline/connectivity';
import { useStore } from '@/lib/store';

import { Notice } from './notice';

function LookupNotice({ style }: Pick<ViewProps, 'style'>) {
  const isOnline = useIsOnline();
  // No mutation waits for a queued write, whose own screen shows its state.
  if (useIsMutating() === 0) return null;
  return (
    <View role="status" style={style}>
      <Notice
        tone="info"
        title="We don’t know yet if that went through"
        text={isOnline ? 'We’re checking now.' : 'We’ll check as soon as you’re back online.'}
      />
    </View>
  );
}

/** Every Screen and Sheet shows this while the outcome of a write is being looked up. */
export function UnconfirmedWriteNotice(props: Pick<ViewProps, 'style'>) {
  return useStore(unconfirmedWriteCountStore) > 0 && <LookupNotice {...props} />;
}
