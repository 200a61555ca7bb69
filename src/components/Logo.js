import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useTheme } from '../theme';
import { Hexagon } from './Hexagon';

/** @param {{size: number}} props */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Hexagon size={size} color={colors.accent}>
      <ChevronsUp size={size * 0.56} color={colors.onAccent} strokeWidth={2.6} />
    </Hexagon>
  );
}
