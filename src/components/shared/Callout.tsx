import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radius, sizes, spacing, type Tone, toneColors, withAlpha } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'lightbulb-on-outline',
  good: 'check-circle-outline',
  watch: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Defaults to an icon that suits `tone`. */
  icon?: IconName;
  /** Makes the whole callout a button with a chevron. */
  onPress?: () => void;
  /** Names the effect of `onPress`, below the message. */
  actionLabel?: string;
  /** Shown below the message, such as buttons. Not for use with `onPress`. */
  children?: ReactNode;
}

export function Callout({
  message,
  title,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  onPress,
  actionLabel,
  children,
}: CalloutProps): ReactElement {
  const { foreground, text, border } = toneColors[tone];
  const containerStyle = [
    styles.callout,
    { borderColor: border, backgroundColor: withAlpha(foreground, 0.1) },
  ];
  const content = (
    <View style={styles.content}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={foreground} />
        <View style={styles.text}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="caption" color={colors.text}>
            {message}
          </AppText>
          {actionLabel ? (
            <AppText variant="label" color={text}>
              {actionLabel}
            </AppText>
          ) : null}
        </View>
        {onPress && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={18} color={text} />
          </View>
        )}
      </View>
      {children}
    </View>
  );

  if (!onPress) return <View style={containerStyle}>{content}</View>;
  return (
    <TouchableRipple borderless role="button" onPress={onPress} style={containerStyle}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  callout: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  chevron: { alignSelf: 'center' },
});
