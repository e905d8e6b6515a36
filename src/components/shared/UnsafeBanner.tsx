import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface UnsafeBannerProps {
  /** The reason, shown below "Do not ride until fixed". */
  message?: string;
  onPress?: () => void;
}

export function UnsafeBanner({ message, onPress }: UnsafeBannerProps): ReactElement {
  const content = (
    <View style={styles.content}>
      <Icon name="alert-octagon" size={26} color={colors.white} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={colors.white}>
          Do not ride until fixed
        </AppText>
        {message ? (
          <AppText variant="caption" color={colors.white}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={colors.white} />}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" style={styles.banner}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple borderless role="button" onPress={onPress} style={styles.banner}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, backgroundColor: colors.unsafe },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
