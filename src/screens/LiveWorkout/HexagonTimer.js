import { StyleSheet } from 'react-native';
import { HexagonDial } from '../../components/HexagonDial';
import { useTheme } from '../../theme';

/** The HexagonDial of a live view. Props go to it. */
export function HexagonTimer(dialProps) {
  const { isLargeText, isNarrow } = useTheme();
  const regularSize = isLargeText ? 240 : 288;
  return <HexagonDial size={isNarrow ? 184 : regularSize} style={styles.timer} {...dialProps} />;
}

const styles = StyleSheet.create({ timer: { alignSelf: 'center' } });
