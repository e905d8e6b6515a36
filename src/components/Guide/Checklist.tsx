import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card, ScrollContent, SectionLabel } from '@/components/shared';
import { useChecklist } from '@/hooks/useGuide';
import { spacing } from '@/theme';
import type { Guide, Scan } from '@/types/api';
import { ChecklistProgress } from './ChecklistProgress';
import { ChecklistStep } from './ChecklistStep';
import { CompletionCard } from './CompletionCard';

interface ChecklistProps {
  scan: Scan;
  guide: Guide;
  /** Scrolls with the steps, above them. */
  header: ReactNode;
  /** Directly above step 1. Scrolling to step 1 keeps it in view. */
  warning: ReactNode;
  /** Scrolls with the steps, below them. */
  footer: ReactNode;
}

export function Checklist({ scan, guide, header, warning, footer }: ChecklistProps): ReactElement {
  const { steps, updateStepCompletion } = useChecklist(guide);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const warningRef = useRef<View>(null);
  const currentStepRef = useRef<View>(null);
  const currentStep = steps.find(({ done }) => !done);

  function scrollToCurrentStep(): void {
    const animated = !isMotionReduced;
    const target = currentStep === steps[0] ? warningRef.current : currentStepRef.current;
    if (!target || !contentRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated });
      return;
    }
    target.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated }),
    );
  }

  return (
    <>
      <ChecklistProgress
        doneCount={steps.filter(({ done }) => done).length}
        stepCount={steps.length}
        onScrollToCurrentStep={scrollToCurrentStep}
      />
      <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
        <View ref={contentRef} style={styles.content}>
          {header}
          <View ref={warningRef} style={styles.content}>
            {warning}
            <SectionLabel>Steps</SectionLabel>
          </View>
          {steps.map((step) => (
            // The highlight is outside the memoised step, so moving it re-renders no step.
            <View key={step.id} ref={step === currentStep ? currentStepRef : undefined}>
              <Card isFlush hasGlow={step === currentStep}>
                <ChecklistStep {...step} onChange={updateStepCompletion} />
              </Card>
            </View>
          ))}
          <CompletionCard scan={scan} isComplete={!currentStep} />
          {footer}
        </View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: spacing.xs },
  content: { gap: spacing.sm },
});
