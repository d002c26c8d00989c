import { ScrollView, StyleSheet } from 'react-native';

import { AppChip } from '@/components/ui/app-chip';
import { listReplyTemplates, type TemplateNames } from '@/lib/messages/reply-templates';
import { spacing } from '@/lib/theme/metrics';

interface ReplyChipsProps {
  names: TemplateNames;
  text: string;
  onSelect(body: string): void;
}

/** Hidden once `text` holds the user's own words, which a chip would replace. Spans its parent's gutters. */
export function ReplyChips({ names, text, onSelect }: ReplyChipsProps) {
  const templates = listReplyTemplates(names);
  if (text.trim() !== '' && !templates.some(({ body }) => body === text)) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {templates.map(({ label, body }) => (
        <AppChip
          key={label}
          label={label}
          selected={body === text}
          onPress={() => onSelect(body === text ? '' : body)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
