import Feather from 'lucide-react-native/icons/feather';
import { Notice } from '../../components/Notice';
import { formatReasons } from '../../format/session';

const REDUCTION_CODES = ['easedWeek', 'returnWeek', 'taper', 'raceRecovery'];

/**
 * Explains why the coming days hold less running than usual, if they do.
 * @param {{session?: import('../../data/generated/schema').Session}} props The next session.
 */
export function WeekNotice({ session }) {
  const reasons = session?.reasons.filter(reason => REDUCTION_CODES.includes(reason.code)) ?? [];
  return reasons.length > 0 ? <Notice icon={Feather} message={formatReasons(reasons)} /> : null;
}
