import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { useRepeatFirstMonthMutation } from '../../data/api/plan';
import { useCurrentUser } from '../../data/useCurrentUser';
import { addCalendarDays } from '../../format/plan';
import { formatDate } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { NextSessionCard } from './NextSessionCard';

function HeroMessage({ icon: Icon, overline, title, message, actionTitle, screenName, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <>
      <Hexagon size={56} color={colors.accentTint}>
        <Icon size={24} color={colors.accentText} />
      </Hexagon>
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary">
          {overline}
        </Text>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      <View style={styles.actions}>
        <Button title={actionTitle} onPress={() => navigation.navigate(screenName)} />
        {children}
      </View>
    </>
  );
}

function NoPlanMessage() {
  const { t } = useTranslation('plan');
  const { clearedToExercise, isPregnant, hasMedicalApproval } = useCurrentUser().anamnesis;
  const canTest = (clearedToExercise && !isPregnant) || hasMedicalApproval;

  return (
    <HeroMessage
      icon={canTest ? Timer : Footprints}
      overline={t('home.noPlan.overline')}
      title={t(canTest ? 'home.noPlan.title' : 'home.noPlan.walkingTitle')}
      message={t(canTest ? 'home.noPlan.message' : 'home.noPlan.walkingMessage')}
      actionTitle={t('noPlan.action')}
      screenName="TestIntro"
    />
  );
}

function PausedMessage({ pause: { reason, startDate, endDate } }) {
  const { t } = useTranslation('plan');
  const restMessage = endDate
    ? t('home.paused.until', { date: formatDate(endDate, 'weekdayDayMonth') })
    : t('home.paused.open');

  return (
    <HeroMessage
      icon={Pause}
      overline={t('home.paused.overline', { date: formatDate(startDate) })}
      title={t('home.paused.title')}
      message={reason === 'symptoms' ? t('home.paused.symptoms') : restMessage}
      actionTitle={t('home.paused.action')}
      screenName="PausePlan"
    />
  );
}

function LockedMessage({ monthIndex }) {
  const { t } = useTranslation('plan');
  const [repeatFirstMonth, { isLoading }] = useRepeatFirstMonthMutation();

  async function handleRepeat() {
    const { error } = await repeatFirstMonth();
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('home.locked.repeated'));
    }
  }

  return (
    <HeroMessage
      icon={Lock}
      overline={t('home.locked.overline')}
      title={t('home.locked.title', { monthIndex })}
      message={t('home.locked.message')}
      actionTitle={t('seePremium')}
      screenName="Paywall"
    >
      <Button
        variant="secondary"
        title={t('home.locked.repeat')}
        isLoading={isLoading}
        onPress={handleRepeat}
      />
    </HeroMessage>
  );
}

function FinishedMessage({ plan }) {
  const { t } = useTranslation('plan');
  const isFree = useCurrentUser().premium === 'none';
  const date = formatDate(addCalendarDays(plan.endDate, 1), 'weekdayDayMonth');

  return (
    <HeroMessage
      icon={CalendarCheck}
      overline={t('home.finished.overline')}
      title={t('home.finished.title')}
      message={t(isFree ? 'home.finished.freeMessage' : 'home.finished.message', { date })}
      actionTitle={t('home.finished.action')}
      screenName="Month"
    />
  );
}

function HeroContent({ home }) {
  switch (home.state) {
    case 'noPlan':
      return <NoPlanMessage />;
    case 'paused':
      return <PausedMessage pause={home.pause} />;
    case 'locked':
      return <LockedMessage monthIndex={home.lockedMonth.monthIndex} />;
    default:
      return home.nextSession ? (
        <NextSessionCard home={home} />
      ) : (
        <FinishedMessage plan={home.plan} />
      );
  }
}

/**
 * The one thing to do next, in each state of the plan.
 * @param {{home: import('../../data/generated/schema').Home}} props
 */
export function HomeHero({ home }) {
  return (
    <HeroCard>
      <HeroContent home={home} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  texts: { gap: spacing.xs },
  actions: { gap: spacing.sm },
}));
