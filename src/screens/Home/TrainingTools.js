import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Pause from 'lucide-react-native/icons/pause';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useTheme } from '../../theme';

const TOOLS = [
  { name: 'routines', icon: Dumbbell, tone: 'strength', screenName: 'Learn' },
  {
    name: 'test',
    icon: Timer,
    tone: 'intervals',
    screenName: 'TestIntro',
    states: ['active', 'locked'],
  },
  {
    name: 'checkIn',
    icon: MessageCircleHeart,
    tone: 'tempo',
    screenName: 'CheckIn',
    states: ['active'],
  },
  { name: 'weight', icon: Scale, tone: 'mobility', screenName: 'WeightLog' },
  { name: 'pause', icon: Pause, tone: 'recovery', screenName: 'PausePlan', states: ['active'] },
];

/** @param {{state: import('../../data/generated/schema').Home['state']}} props */
export function TrainingTools({ state }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const openScreen = useOpenScreen();

  return (
    <>
      <SectionHeader title={t('home.tools.title')} />
      <Card isList>
        {TOOLS.filter(tool => tool.states?.includes(state) ?? true).map(tool => (
          <ListRow
            key={tool.name}
            icon={tool.icon}
            tint={colors.blocks[tool.tone]}
            title={t(`home.tools.${tool.name}`)}
            onPress={() => openScreen(tool.screenName)}
          />
        ))}
      </Card>
    </>
  );
}
