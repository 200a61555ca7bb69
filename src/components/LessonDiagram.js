import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles, fonts } from '../theme';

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
      <SvgXml
        xml={diagram.svg}
        override={{ width: '100%', height: '100%', fontFamily: fonts.semiBold }}
        onError={crashReports.recordError}
      />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  diagram: { width: '100%', maxWidth: 480, aspectRatio: 16 / 10, alignSelf: 'center' },
}));
