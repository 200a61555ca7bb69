import { Image, StyleSheet, View } from 'react-native';
import { getInitials } from '../format/text';
import { useServices } from '../services/ServicesContext';
import { fonts, useTheme } from '../theme';
import { Text } from './Text';

function selectColor(name, palette) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return palette[checksum % palette.length];
}

/**
 * A runner's photo, or their initials. Decorative: the name belongs in text beside it.
 * @param {{name: string, photoPath?: string, size?: number}} props `photoPath` is relative to the API.
 */
export function Avatar({ name, photoPath, size = 44 }) {
  const { colors } = useTheme();
  const { config } = useServices();
  const shape = { width: size, height: size, backgroundColor: selectColor(name, colors.avatars) };
  const initialsSize = { fontSize: size * 0.35, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text color="onBright" style={[styles.initials, initialsSize]}>
        {getInitials(name)}
      </Text>
      {photoPath ? (
        <Image source={{ uri: `${config.apiUrl}${photoPath}` }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, overflow: 'hidden' },
  initials: { fontFamily: fonts.bold },
});
