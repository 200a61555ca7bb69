import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import { TerritoryArtwork } from '../../components/TerritoryArtwork';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import {
  useBuyPlanMutation,
  useGetStorePlansQuery,
  useRestorePurchaseMutation,
} from '../../data/api/billing';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatError } from '../../format/error';
import { formatDate } from '../../format/time';
import { InkTheme, useTheme } from '../../theme';
import { PlanOptions } from './PlanOptions';

const BENEFIT_ICONS = { plan: CalendarDays, tests: Timer, charts: ChartLine };

function Benefits() {
  const { t } = useTranslation('paywall');
  const { colors } = useTheme();
  return Object.entries(BENEFIT_ICONS).map(([name, Icon]) => (
    <View key={name} style={styles.benefit}>
      <Icon size={20} color={colors.accentText} />
      <Text style={styles.benefitText}>{t(`benefits.${name}`)}</Text>
    </View>
  ));
}

function RestoreButton() {
  const { t } = useTranslation('paywall');
  const [restorePurchase, { isLoading }] = useRestorePurchaseMutation();

  async function handlePress() {
    const { data: entitlement, error } = await restorePurchase();
    if (error) {
      showErrorToast(error);
    } else if (entitlement && entitlement.premium !== 'none') {
      showToast(t('restored'));
    } else {
      showToast(t('nothingToRestore'), 'info');
    }
  }

  return (
    <Button
      isSmall
      variant="secondary"
      title={t('restore')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}

function PaywallFrame({ title, footer, children }) {
  const { isLargeText, isNarrow } = useTheme();
  const isCompact = isNarrow || isLargeText;
  return (
    <Screen
      background={<TerritoryArtwork height={isCompact ? 170 : 280} />}
      header={
        <TopBar isClose>
          <RestoreButton />
        </TopBar>
      }
      footer={footer}
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <Text variant={isCompact ? 'title' : 'headline'} role="heading">
        {title}
      </Text>
      <Benefits />
      <View style={styles.body}>{children}</View>
      <LegalLinks />
    </Screen>
  );
}

function Offer() {
  const { t } = useTranslation('paywall');
  const plansQuery = useGetStorePlansQuery();
  const [buyPlan, purchase] = useBuyPlanMutation();
  const [planId, setPlanId] = useState('annual');
  const plans = plansQuery.error ? undefined : plansQuery.data;
  const error = plansQuery.error ?? purchase.error;
  const price = plans?.find(plan => plan.id === planId)?.priceText;

  const footer = (
    <>
      {error ? <Notice tone="danger" icon={CircleAlert} message={formatError(error)} /> : null}
      {plansQuery.error ? (
        <Button title={t('retry')} isLoading={plansQuery.isFetching} onPress={plansQuery.refetch} />
      ) : (
        <Button
          title={t(`plans.${planId}.buy`)}
          isDisabled={!price}
          isLoading={purchase.isLoading}
          onPress={() => buyPlan(planId)}
        />
      )}
      {price ? (
        <Text variant="micro" color="textSecondary" align="center">
          {t(`plans.${planId}.terms`, { price })}
        </Text>
      ) : null}
    </>
  );

  return (
    <PaywallFrame title={t('title')} footer={footer}>
      {plans ? <PlanOptions plans={plans} selectedPlanId={planId} onSelect={setPlanId} /> : null}
      {plans || plansQuery.error ? null : (
        <SkeletonGroup>
          <SkeletonRows count={3} height={64} />
        </SkeletonGroup>
      )}
    </PaywallFrame>
  );
}

function Membership({ onDone }) {
  const { t } = useTranslation('paywall');
  const { premium, premiumExpiresAt } = useCurrentUser();
  const date = premiumExpiresAt && formatDate(premiumExpiresAt, 'full');
  return (
    <PaywallFrame title={t('member.title')} footer={<Button title={t('done')} onPress={onDone} />}>
      <Notice
        tone="success"
        icon={Crown}
        title={t(`member.${premium}`)}
        message={date ? t('member.expiry', { date }) : t('member.noExpiry')}
      />
    </PaywallFrame>
  );
}

export function PaywallScreen({ navigation }) {
  const { premium } = useCurrentUser();
  return (
    <InkTheme>
      {premium === 'none' ? <Offer /> : <Membership onDone={() => navigation.goBack()} />}
    </InkTheme>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 108 },
  compactContent: { paddingTop: 36 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  benefitText: { flex: 1 },
  body: { marginTop: 8 },
});
