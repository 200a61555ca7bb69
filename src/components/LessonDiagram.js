import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles, fonts } from '../theme';

// On the phone, the root element hands its children a font only through `style`.
const SVG_PROPS = {
  width: '100%',
  height: '100%',
  style: { fontFamily: fonts.semiBold, fontSize: 13 },
};

/**
 * A lesson's SVG drawing, for a dark surface.
 * @param {{diagram: import('../data/generated/schema').LessonDiagram}} props
 */
export function LessonDiagram({ diagram }) {
  const { crashReports } = useServices();
  const styles = useStyles();
  const accessibilityProps = diagram.description
    ? { accessible: true, role: 'img', 'aria-label': diagram.description }
    : { 'aria-hidden': true };
  return (
    <View style={styles.diagram} {...accessibilityProps}>
      <SvgXml xml={diagram.svg} override={SVG_PROPS} onError={crashReports.recordError} />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  diagram: { width: '100%', maxWidth: 480, aspectRatio: 16 / 10, alignSelf: 'center' },
}));
