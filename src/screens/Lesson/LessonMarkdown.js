import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Text } from '../../components/Text';
import { createThemedStyles, fonts } from '../../theme';
import { openLink } from './links';

const READING_FONT_SCALE = 16 / 15;
const READING_LINE_HEIGHT = 1.55;
const HEADING_TYPES = ['heading1', 'heading2', 'heading3', 'heading4', 'heading5', 'heading6'];

function renderHeading(node, children, parents, styles) {
  return (
    <View key={node.key} accessible role="heading" style={styles.headingBlock}>
      {children}
    </View>
  );
}

function renderInheritingText(node, children, parents, styles, inheritedStyle) {
  return (
    <Text key={node.key} style={inheritedStyle}>
      {node.content}
    </Text>
  );
}

function renderListItem(node, children, [list], styles) {
  const number = Number(list.attributes.start ?? 1) + node.index;
  return (
    <View key={node.key} style={styles.listRow}>
      <View style={styles.marker}>
        {list.type === 'ordered_list' ? (
          <Text variant="bodyStrong" color="accentText" isTabular>
            {number}
          </Text>
        ) : (
          <View style={styles.bullet} />
        )}
      </View>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

// The library's own Text would apply the system text size on top of the theme's.
const RULES = {
  ...Object.fromEntries(HEADING_TYPES.map(type => [type, renderHeading])),
  text: renderInheritingText,
  code_inline: renderInheritingText,
  code_block: renderInheritingText,
  fence: renderInheritingText,
  textgroup: (node, children, parents, styles) => (
    <Text key={node.key} style={styles.textBlock}>
      {children}
    </Text>
  ),
  list_item: renderListItem,
  softbreak: () => ' ',
  // Lessons must be complete offline, so their one picture is the stored diagram.
  image: () => null,
};

function handleLinkPress(url) {
  openLink(url);
  // False stops the library from opening the link again.
  return false;
}

/** @param {{text: string}} props */
export function LessonMarkdown({ text }) {
  return (
    <Markdown rules={RULES} style={useStyles()} mergeStyle={false} onLinkPress={handleLinkPress}>
      {text}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => {
  const fontSize = typography.body.fontSize * READING_FONT_SCALE;
  const lineHeight = fontSize * READING_LINE_HEIGHT;
  // The theme caps headings at large text sizes, where they would be smaller than the body.
  const heading =
    typography.heading.fontSize > fontSize
      ? typography.heading
      : { fontFamily: fonts.bold, fontSize, lineHeight };
  return {
    ...Object.fromEntries(HEADING_TYPES.map(type => [type, heading])),
    body: { gap: spacing.md, fontFamily: fonts.regular, fontSize, lineHeight, color: colors.text },
    textBlock: { flexShrink: 1, fontSize, lineHeight },
    headingBlock: { marginTop: spacing.md },
    paragraph: {},
    strong: { fontFamily: fonts.semiBold },
    em: { fontFamily: fonts.medium, fontStyle: 'italic' },
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    blockquote: {
      padding: spacing.lg,
      borderRadius: radii.row,
      backgroundColor: colors.warningTint,
    },
    hr: { height: 1, backgroundColor: colors.track },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    listRow: { flexDirection: 'row', gap: spacing.sm },
    listContent: { flex: 1, gap: spacing.sm },
    marker: { minWidth: 16, height: lineHeight, alignItems: 'center', justifyContent: 'center' },
    bullet: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.accentText },
    table: { borderTopWidth: 1, borderColor: colors.track },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.track },
    th: { flex: 1, padding: spacing.sm, fontFamily: fonts.semiBold },
    td: { flex: 1, padding: spacing.sm },
  };
});
