import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Gauge from 'lucide-react-native/icons/gauge';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { HexagonDial } from '../../components/HexagonDial';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { WalkingPlanButton } from '../../components/WalkingPlanButton';
import { TEST_DURATIONS_SEC } from '../../data/fitnessTest';
import { useCurrentUser, useUnits } from '../../data/useCurrentUser';
import { useUploads } from '../../data/useUploads';
import { formatClock, formatDate } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { WarmUpRow } from './WarmUpRow';

const DIAL_SIZE = 124;
const LONGEST_TEST_SEC = Math.max(...Object.values(TEST_DURATIONS_SEC));

function TestChoice({ testType, onChange }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const durationSec = TEST_DURATIONS_SEC[testType];
  const options = Object.keys(TEST_DURATIONS_SEC).map(value => ({
    value,
    label: t(`intro.types.${value}`),
  }));

  return (
    <HeroCard>
      <View style={styles.summary}>
        <HexagonDial size={DIAL_SIZE} fraction={durationSec / LONGEST_TEST_SEC}>
          <Text variant="stat">{formatClock(durationSec)}</Text>
        </HexagonDial>
        <View style={styles.explanation}>
          <Text variant="heading">{t('intro.masTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('intro.masMessage')}
          </Text>
        </View>
      </View>
      <SegmentedControl
        label={t('intro.typeLabel')}
        options={options}
        value={testType}
        onChange={onChange}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`intro.typeHints.${testType}`)}
      </Text>
    </HeroCard>
  );
}

function WalkingOption() {
  const { t } = useTranslation('training');
  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{t('intro.notReady.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('intro.notReady.message')}
        </Text>
      </View>
      <WalkingPlanButton isSmall variant="tinted" />
    </Card>
  );
}

/** Leads to a test that is still on the phone, or measured but neither saved nor discarded. */
function OpenTestNotice({ openTestId }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const testId = useUploads().findLast(upload => upload.kind === 'test')?.id ?? openTestId;
  if (!testId) {
    return null;
  }
  return (
    <Notice
      icon={ClipboardCheck}
      title={t('intro.openTest.title')}
      message={t('intro.openTest.message')}
    >
      <Button
        isSmall
        title={t('intro.openTest.action')}
        onPress={() => navigation.navigate('TestResult', { testId })}
      />
    </Notice>
  );
}

/** @param {{eligibility: import('../../data/generated/schema').TestEligibility}} props */
export function TestInstructions({ eligibility, testType, onTestTypeChange }) {
  const { t } = useTranslation('training');
  const { blocks } = useTheme().colors;
  const units = useUnits();
  const { lastTest, warmUp, hasPlan, openTestId } = eligibility;
  const isNewToRunning = useCurrentUser().trainingPreferences.weeklyRunMinutes === 0;

  const subtitle = lastTest
    ? t('intro.retestSubtitle', {
        speed: units.formatSpeedWithUnit(lastTest.masKmh),
        date: formatDate(lastTest.takenOn),
      })
    : t('intro.subtitle');

  return (
    <>
      <PageTitle title={t(lastTest ? 'intro.retestTitle' : 'intro.title')} subtitle={subtitle} />
      <OpenTestNotice openTestId={openTestId} />
      {!hasPlan && isNewToRunning ? <WalkingOption /> : null}
      <TestChoice testType={testType} onChange={onTestTypeChange} />
      <Notice
        tone="warning"
        icon={OctagonAlert}
        title={t('intro.stop.title')}
        message={t('intro.stop.message')}
      />
      <SectionHeader title={t('intro.stepsTitle')} />
      <Card isList>
        <WarmUpRow warmUp={warmUp} />
        <ListRow
          icon={Route}
          tint={blocks.easy}
          title={t('intro.route.title')}
          subtitle={t('intro.route.message')}
        />
        <ListRow
          icon={Gauge}
          tint={blocks.intervals}
          title={t('intro.pacing.title')}
          subtitle={t('intro.pacing.message')}
        />
      </Card>
      {hasPlan || isNewToRunning ? null : <WalkingOption />}
    </>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, spacing }) => ({
  summary: {
    flexDirection: isLargeText || isNarrow ? 'column' : 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  explanation: { flexShrink: 1, gap: spacing.xs },
}));
