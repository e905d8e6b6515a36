import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '@/components/Legal/LegalLinks';
import {
  AppBar,
  AppText,
  Button,
  Callout,
  Logo,
  PageHeading,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { usePlans } from '@/hooks/useBilling';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { BenefitList } from './BenefitList';
import { OFFLINE_NOTICE, STORE_UNAVAILABLE_NOTICE } from './billingNotices';
import { describePaywallReason } from './paywallReasons';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { sortAnnualFirst } from './planPricing';
import { useCheckout } from './useCheckout';
import { useContinueWhenPro } from './useContinueWhenPro';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const user = useUser().data;
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();
  const plansQuery = usePlans();
  const checkout = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  useContinueWhenPro(route.params);

  const plans = sortAnnualFirst(plansQuery.data ?? []);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0);
  const isStoreUnavailable = !plansQuery.isPending && !selectedPlan;
  const isBusy = checkout.isPurchasing || checkout.isRestoring;
  const notice = checkout.notice ?? (isOnline ? null : OFFLINE_NOTICE);

  const footer = (
    <>
      {notice && (
        <View role="alert">
          <Callout {...notice} />
        </View>
      )}
      {isStoreUnavailable ? (
        <Button
          label="Try again"
          variant="accent-outlined"
          isDisabled={!isOnline || isBusy}
          isPending={plansQuery.isFetching}
          onPress={() => void plansQuery.refetch()}
        />
      ) : (
        <Button
          label={checkout.isReceiptUndelivered ? 'Send receipt again' : 'Purchase'}
          isDisabled={!selectedPlan || !isOnline || checkout.isRestoring}
          isPending={checkout.isPurchasing}
          onPress={() => selectedPlan && checkout.purchase(selectedPlan.id)}
        />
      )}
      {!isStoreUnavailable && (
        <AppText variant="caption" align="center">
          {selectedPlan && `${selectedPlan.formattedPrice} a ${selectedPlan.period}. `}Renews until
          you cancel.
        </AppText>
      )}
    </>
  );

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isDisabled={!isOnline || checkout.isPurchasing}
      isPending={checkout.isRestoring}
      onPress={checkout.restore}
    />
  );

  return (
    <Screen
      hasGradient
      header={<AppBar isBorderless onClose={navigation.goBack} trailing={restoreButton} />}
      footer={footer}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {!isShortScreen && (
          <View style={styles.logo}>
            <Logo size={84} />
          </View>
        )}
        <PageHeading
          title="Wearline Pro"
          message={describePaywallReason(reason, user)}
          align="center"
        />
        {/* On a short screen the prices come first, so that they are in view with Purchase. */}
        {!isShortScreen && <BenefitList />}
        {plansQuery.isPending && <PlanPickerSkeleton />}
        {isStoreUnavailable && isOnline && <Callout {...STORE_UNAVAILABLE_NOTICE} />}
        {selectedPlan && (
          <PlanPicker
            plans={plans}
            selectedPlan={selectedPlan}
            isDisabled={isBusy || checkout.isReceiptUndelivered}
            onSelect={setSelectedPlanId}
          />
        )}
        {isShortScreen && <BenefitList />}
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0, paddingBottom: 0 },
  logo: { alignItems: 'center' },
});
