import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import YoutubeIframe from 'react-native-youtube-iframe';

const ASPECT_RATIO = 16 / 9;
// YouTube refuses an embed without an HTTPS referrer, and asks apps to use their application id.
const REFERRER_URL = 'https://app.stridehold';

/** @param {import('../interfaces/views').VideoPlayerProps} props */
export function YouTubePlayer({ videoId, onError }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="video-player"
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <YoutubeIframe
          // Without this, the library loads its player page from its author's site.
          useLocalHTML
          baseUrlOverride={REFERRER_URL}
          videoId={videoId}
          width={width}
          height={width / ASPECT_RATIO}
          initialPlayerParams={{ rel: false }}
          webViewProps={{ onError: () => onError() }}
          onError={() => onError()}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: ASPECT_RATIO } });
