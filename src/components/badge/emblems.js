import Anchor from 'lucide-react-native/icons/anchor';
import Anvil from 'lucide-react-native/icons/anvil';
import Award from 'lucide-react-native/icons/award';
import Backpack from 'lucide-react-native/icons/backpack';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bird from 'lucide-react-native/icons/bird';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Castle from 'lucide-react-native/icons/castle';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Ghost from 'lucide-react-native/icons/ghost';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import Medal from 'lucide-react-native/icons/medal';
import Milestone from 'lucide-react-native/icons/milestone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Shield from 'lucide-react-native/icons/shield';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Swords from 'lucide-react-native/icons/swords';
import Tent from 'lucide-react-native/icons/tent';
import TreePine from 'lucide-react-native/icons/tree-pine';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const EMBLEMS = {
  anchor: Anchor,
  anvil: Anvil,
  award: Award,
  backpack: Backpack,
  'biceps-flexed': BicepsFlexed,
  bird: Bird,
  blend: Blend,
  'book-open': BookOpen,
  'calendar-check': CalendarCheck,
  castle: Castle,
  'cloud-lightning': CloudLightning,
  compass: Compass,
  crown: Crown,
  dumbbell: Dumbbell,
  feather: Feather,
  flag: Flag,
  flame: Flame,
  flower: Flower,
  footprints: Footprints,
  gauge: Gauge,
  ghost: Ghost,
  globe: Globe,
  'graduation-cap': GraduationCap,
  hand: Hand,
  heart: Heart,
  house: House,
  leaf: Leaf,
  lightbulb: Lightbulb,
  map: MapIcon,
  medal: Medal,
  milestone: Milestone,
  'moon-star': MoonStar,
  'mountain-snow': MountainSnow,
  rainbow: Rainbow,
  repeat: Repeat,
  route: Route,
  sailboat: Sailboat,
  shield: Shield,
  snowflake: Snowflake,
  sparkles: Sparkles,
  sprout: Sprout,
  star: Star,
  sun: Sun,
  sunrise: Sunrise,
  swords: Swords,
  tent: Tent,
  'tree-pine': TreePine,
  'trending-up': TrendingUp,
  trophy: Trophy,
  umbrella: Umbrella,
  wheat: Wheat,
  wind: Wind,
  zap: Zap,
};

/** Returns the icon called `name`. A badge that is newer than the app gets a star. */
export function getEmblem(name) {
  return EMBLEMS[name] ?? Star;
}
