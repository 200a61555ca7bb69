import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Hexagon } from '../../components/Hexagon';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles, useTheme } from '../../theme';

const PROMPTS = {
  afterTest: { icon: Footprints, screenName: 'StartWorkout' },
  feedback: { icon: MessageCircleHeart, screenName: 'WorkoutSummary' },
  monthReview: { icon: CalendarCheck, screenName: 'MonthReview' },
  screening: { icon: HeartPulse, screenName: 'EditScreening' },
  nextGoal: { icon: Trophy, screenName: 'EditGoal' },
  idle: { icon: MessageCircleHeart, screenName: 'CheckIn' },
  firstTest: { icon: Timer, screenName: 'TestIntro' },
  retest: { icon: Timer, screenName: 'TestIntro' },
  checkIn: { icon: MessageCircleHeart, screenName: 'CheckIn' },
  weighIn: { icon: Scale, screenName: 'WeightLog' },
};

/**
 * Something that is due. A kind that is newer than the app is left out.
 * @param {{prompt: import('../../data/generated/schema').HomePrompt |
 *   {kind: 'feedback', workoutId: string}}} props
 */
export function PromptCard({ prompt: { kind, dayCount, sessionId, workoutId } }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (!PROMPTS[kind]) {
    return null;
  }
  const { icon: Icon, screenName } = PROMPTS[kind];
  const params = {
    idle: { idleDayCount: dayCount },
    afterTest: { sessionId, isAfterTest: true },
    feedback: { workoutId },
  }[kind];
  return (
    <ListRow
      leading={
        <Hexagon size={40} color={colors.accent}>
          <Icon size={18} color={colors.onAccent} />
        </Hexagon>
      }
      title={t(`home.prompts.${kind}.title`)}
      subtitle={t(`home.prompts.${kind}.message`, { dayCount })}
      onPress={() => navigation.navigate(screenName, params)}
      style={styles.card}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
