import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Chip } from '@/components/shared';
import { devBilling } from '../devBilling';
import { BILLING_OUTCOMES, type BillingOutcome } from '../FakeBillingService';
import { MenuSection } from './MenuSection';

export function BillingSection(): ReactElement {
  const [selectedOutcome, setSelectedOutcome] = useState(devBilling.outcome);

  function selectOutcome(outcome: BillingOutcome): void {
    devBilling.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  function seedStorePurchase(): void {
    devBilling.seedStorePurchase();
    Toast.show({ type: 'info', text1: 'Restore now finds a purchase.' });
  }

  function clearPurchases(): void {
    devBilling.clearPurchases();
    Toast.show({ type: 'info', text1: 'The fake store has no purchase.' });
  }

  return (
    <>
      <MenuSection title="A purchase ends with">
        {BILLING_OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            label={outcome.replaceAll('_', ' ')}
            isSelected={outcome === selectedOutcome}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
      </MenuSection>
      <MenuSection title="The fake store account">
        <Chip label="Add a purchase to restore" onPress={seedStorePurchase} />
        <Chip label="Clear purchases" onPress={clearPurchases} />
      </MenuSection>
    </>
  );
}
