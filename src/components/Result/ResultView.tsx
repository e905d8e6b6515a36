import type { ReactElement, ReactNode } from 'react';
import {
  AppText,
  Button,
  ButtonRow,
  Screen,
  ScrollContent,
  UnsafeBanner,
} from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScanRepair } from '@/hooks/useScanRepair';
import type { ScanKind } from '@/types/api';
import type { DoneScan } from '@/types/scan';
import { ActionItemRow } from './ActionItemRow';
import { EarlierProblemPrompt } from './EarlierProblemPrompt';
import { IssueRow } from './IssueRow';
import { PhotoLimitation } from './PhotoLimitation';
import { RecordedRepairs } from './RecordedRepairs';
import { ResultSection } from './ResultSection';
import { SummaryCard } from './SummaryCard';

const ISSUE_SECTION_TITLES: Record<ScanKind, string> = {
  photo: 'Likely issues',
  audio: 'Probable causes',
  measurement: 'Findings',
};

interface ResultViewProps {
  header: ReactNode;
  scan: DoneScan;
}

export function ResultView({ header, scan }: ResultViewProps): ReactElement {
  const navigation = useRootNavigation();
  const { isRecorded, openRepairForm } = useScanRepair(scan);

  const footer = (
    <ButtonRow>
      {!isRecorded && (
        <Button label="I fixed this" icon="check" variant="outlined" onPress={openRepairForm} />
      )}
      <Button
        label="Repair guide"
        icon="tools"
        onPress={() => navigation.navigate('Guide', { scanId: scan.id })}
      />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {scan.safetyRisk === 'unsafe' && <UnsafeBanner />}
        <EarlierProblemPrompt scan={scan} />
        <RecordedRepairs scan={scan} />
        <SummaryCard scan={scan} />
        <ResultSection title={ISSUE_SECTION_TITLES[scan.kind]}>
          {scan.issues.map((issue) => (
            <IssueRow key={issue.id} issue={issue} isEstimate={scan.kind !== 'measurement'} />
          ))}
        </ResultSection>
        <ResultSection title="What to do">
          {scan.actionItems.map((actionItem) => (
            <ActionItemRow key={actionItem.id} actionItem={actionItem} />
          ))}
        </ResultSection>
        {scan.kind === 'photo' && <PhotoLimitation scan={scan} />}
        {scan.note !== null && (
          <ResultSection title="Your note">
            <AppText>{scan.note}</AppText>
          </ResultSection>
        )}
      </ScrollContent>
    </Screen>
  );
}
