import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/theme/metrics';

export type Topic = { icon: IconName; title: string; text: string };

/** Short paragraphs, each with an icon and a heading. */
export function TopicList({ topics }: { topics: Topic[] }): ReactNode {
  return (
    <View style={styles.list}>
      {topics.map(({ icon, title, text }) => (
        <View key={title} style={styles.topic}>
          <IconTile icon={icon} size={40} />
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText color="muted">{text}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  topic: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
