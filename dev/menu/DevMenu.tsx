import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createHttpClient } from '@/api/httpClient';
import { AppText } from '@/components/shared';
import type { AppServices } from '@/services/appServices';
import { colors, spacing } from '@/theme';
import { BillingSection } from './BillingSection';
import { ModelScenarioSection } from './ModelScenarioSection';
import { SignInLinkSection } from './SignInLinkSection';
import { TestAccountSection } from './TestAccountSection';

/** A bar below the app, so that it covers no content. */
export function DevMenu({ services }: { services: AppServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const http = useMemo(() => createHttpClient(services.apiUrl), [services]);

  return (
    <SafeAreaView edges={['bottom']} style={styles.menu}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="badge" color={colors.textSecondary}>
          {isOpen ? 'Close dev menu' : 'Dev menu'}
        </AppText>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
          <TestAccountSection http={http} />
          <SignInLinkSection http={http} />
          <ModelScenarioSection http={http} />
          <BillingSection />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.black },
  toggle: { alignItems: 'center', padding: spacing.sm },
  panel: { maxHeight: 300 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
