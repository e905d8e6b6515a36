import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar, AppText, Callout, Screen, ScrollContent } from '@/components/shared';
import { colors, spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>): ReactElement {
  const { title, icon, summary, sections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen header={<AppBar title={title} onBack={navigation.goBack} />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Callout icon={icon} title="In short" message={summary} />
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <AppText variant="heading" role="heading">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color={colors.textSecondary}>
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
