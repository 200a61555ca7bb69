import { StyleSheet } from 'react-native';
import { HexagonDial } from '../../components/HexagonDial';
import { useTheme } from '../../theme';

/** The HexagonDial of a live view. Props go to it. */
export function HexagonTimer(dialProps) {
  const { isNarrow } = useTheme();
  return <HexagonDial size={isNarrow ? 184 : 288} style={styles.timer} {...dialProps} />;
}

const styles = StyleSheet.create({ timer: { alignSelf: 'center' } });
