import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, FLOATING_SHADOW, radius, spacing, type Tone, toneColors } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
}

export function ToastCard({ tone, icon, title, message }: ToastCardProps): ReactElement {
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  }, [title, message]);

  return (
    <View style={[styles.toast, { borderColor: toneColors[tone].border }]}>
      <IconBox icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        {title ? <AppText variant="bodyMedium">{title}</AppText> : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.modal,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    // The toast covers the app bar, whose buttons must stay usable.
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
