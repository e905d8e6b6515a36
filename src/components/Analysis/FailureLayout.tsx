import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScanPhoto } from '@/components/Result/ScanPhoto';
import {
  AppText,
  Card,
  EmptyView,
  Screen,
  ScrollContent,
  type IconName,
} from '@/components/shared';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { ScanKind } from '@/types/api';

interface FailureLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  scan: { id: string; kind: ScanKind };
  icon: IconName;
  title: string;
  reason: string;
  /** What the failure means for the rider's quota or media. */
  remark: string | null;
}

export function FailureLayout({
  header,
  footer,
  scan,
  icon,
  title,
  reason,
  remark,
}: FailureLayoutProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View>
          {scan.kind === 'photo' && !isShortScreen && (
            <Card isFlush>
              <ScanPhoto scanId={scan.id} style={styles.photo} />
            </Card>
          )}
          <EmptyView icon={icon} tone="watch" title={title} message={reason}>
            {remark && (
              <AppText variant="caption" align="center">
                {remark}
              </AppText>
            )}
          </EmptyView>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
  photo: { height: 190 },
});
