import type { ColorName } from '@hirebell/contracts/design-tokens';
import { splitTextAtLinks } from '@hirebell/contracts/text-links';
import { useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { openLink } from '@/components/navigation/open-link';
import { AppText } from '@/components/ui/app-text';
import { useMembership } from '@/context/session-provider';

interface LinkedTextProps {
  text: string;
  color?: ColorName;
}

/** In a browser, only a real anchor responds to the Enter key. */
function getLinkProps(url: string) {
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => openLink(url) };
}

/** Selectable text whose web addresses, email addresses and phone numbers can be tapped. */
export function LinkedText({ text, color }: LinkedTextProps) {
  const { country } = useMembership().company;
  const segments = useMemo(() => splitTextAtLinks(text, country), [text, country]);
  return (
    <AppText selectable color={color}>
      {segments.map(({ start, text: segmentText, url }) =>
        url ? (
          <AppText key={start} role="link" color={color ?? 'primary'} {...getLinkProps(url)} style={styles.link}>
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
