import Activity from 'lucide-react-native/icons/activity';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const APPEARANCES_BY_TOPIC = new Map([
  ['posture', { icon: PersonStanding, blockColor: 'easy' }],
  ['cadence', { icon: Activity, blockColor: 'easy' }],
  ['foot-strike', { icon: Footprints, blockColor: 'easy' }],
  ['arms', { icon: BicepsFlexed, blockColor: 'easy' }],
  ['breathing', { icon: Wind, blockColor: 'easy' }],
  ['pacing', { icon: Gauge, blockColor: 'tempo' }],
  ['warm-up', { icon: Flame, blockColor: 'tempo' }],
  ['test', { icon: Timer, blockColor: 'tempo' }],
  ['run-walk', { icon: Repeat, blockColor: 'tempo' }],
  ['hills', { icon: Mountain, blockColor: 'threshold' }],
  ['intervals', { icon: Zap, blockColor: 'threshold' }],
  ['long-run', { icon: Route, blockColor: 'threshold' }],
  ['strength', { icon: Dumbbell, blockColor: 'strength' }],
  ['mobility', { icon: RotateCw, blockColor: 'mobility' }],
  ['recovery', { icon: Moon, blockColor: 'mobility' }],
  ['race-day', { icon: Flag, blockColor: 'intervals' }],
]);

/** Returns a topic's icon and the name of its block colour. Editors may add topics at any time. */
export function getTopicAppearance(topic) {
  return APPEARANCES_BY_TOPIC.get(topic) ?? { icon: BookOpen, blockColor: 'easy' };
}
