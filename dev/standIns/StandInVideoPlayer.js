import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

/** @param {import('../../src/services/interfaces/views').VideoPlayerProps} props */
export function StandInVideoPlayer({ videoId }) {
  return (
    <View accessible role="img" aria-label={`Video ${videoId}`} style={styles.player}>
      <Play size={40} color="#FFFFFF" fill="#FFFFFF" />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#14161C',
  },
});
