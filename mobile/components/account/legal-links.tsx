import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { openLink } from '@/components/navigation/open-link';
import { AppButton } from '@/components/ui/app-button';
import { Row } from '@/components/ui/layout';
import { legalUrlsQuery } from '@/lib/api/account';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useQuery(legalUrlsQuery).data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Row wrap style={styles.row}>
      {termsUrl && <AppButton compact variant="text" label="Terms of service" onPress={() => openLink(termsUrl)} />}
      {privacyUrl && <AppButton compact variant="text" label="Privacy policy" onPress={() => openLink(privacyUrl)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
