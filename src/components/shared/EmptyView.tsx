import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

/** Centres itself in the free space. Put it in a `ScrollContent`, so that large text can scroll. */
export function EmptyView({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBox icon={icon} tone={tone} size={64} hasGlow />
      <View style={styles.text}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 280, marginTop: spacing.xs },
});
