import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Icon, Spinner } from '@/components/shared';
import { colors, spacing } from '@/theme';
import type { ScanKind } from '@/types/api';

type StageStatus = 'done' | 'in progress' | 'waiting';

const STAGE_LABELS: Record<ScanKind, { storage: string; analysis: string }> = {
  photo: { storage: 'Photo saved on your phone', analysis: 'Checking for wear and damage' },
  audio: { storage: 'Recording saved on your phone', analysis: 'Finding probable causes' },
  measurement: { storage: 'Measurement saved on your phone', analysis: 'Comparing with the limit' },
};

const STATUS_ICONS: Record<StageStatus, ReactElement> = {
  done: <Icon name="check-circle" size={24} color={colors.good} />,
  'in progress': <Spinner />,
  waiting: <Icon name="circle-outline" size={24} color={colors.unscanned} />,
};

interface AnalysisStagesProps {
  kind: ScanKind;
  isUploaded: boolean;
  isPaused: boolean;
}

export function AnalysisStages({ kind, isUploaded, isPaused }: AnalysisStagesProps): ReactElement {
  const currentStatus = isPaused ? 'waiting' : 'in progress';
  const stages: { label: string; status: StageStatus }[] = [
    { label: STAGE_LABELS[kind].storage, status: 'done' },
    isUploaded
      ? { label: 'Uploaded', status: 'done' }
      : { label: isPaused ? 'Waiting to upload' : 'Uploading', status: currentStatus },
    { label: STAGE_LABELS[kind].analysis, status: isUploaded ? currentStatus : 'waiting' },
  ];

  return (
    <Card role="list">
      {stages.map(({ label, status }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible role="listitem" aria-label={`${label}, ${status}`} style={styles.stage}>
            <View style={styles.status}>{STATUS_ICONS[status]}</View>
            <AppText
              color={status === 'waiting' ? colors.textSecondary : colors.text}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { width: 24, height: 24, justifyContent: 'center' },
  label: { flex: 1 },
});
