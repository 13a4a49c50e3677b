import { StyleSheet } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { AppText } from '../../components/AppText';
import { useStyles } from '../../hooks/useStyles';
import { SPACING, TYPOGRAPHY, type Palette } from '../../utils/theme';

const renderPlainText: RenderFunction = (node, children) => (
  <AppText key={node.key} selectable isUserText style={textStyles.text}>
    {children}
  </AppText>
);

// A model can be led to write any URL, so images are dropped and links become plain text.
const RULES: RenderRules = {
  textgroup: renderPlainText,
  link: renderPlainText,
  blocklink: renderPlainText,
  image: () => null,
};

export function CoachMarkdown({ text }: { text: string }) {
  return (
    <Markdown rules={RULES} style={useStyles(createStyles)}>
      {text}
    </Markdown>
  );
}

const textStyles = StyleSheet.create({ text: { width: '100%' } });

function createStyles(palette: Palette) {
  const heading = { ...TYPOGRAPHY.bodyBold, marginTop: SPACING.xs };
  const block = { backgroundColor: palette.card, borderColor: palette.border };
  const listMarker = { marginLeft: SPACING.xs, marginRight: SPACING.xs };
  return StyleSheet.create({
    body: { ...TYPOGRAPHY.body, color: palette.text, gap: SPACING.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    // The bold face is a font family of its own; a bold weight would thicken it again.
    strong: { ...TYPOGRAPHY.bodyBold, fontWeight: 'normal' },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    list_item: { gap: SPACING.xs, marginVertical: 2 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: block,
    code_block: block,
    code_inline: { ...block, padding: 0 },
    fence: block,
    hr: { backgroundColor: palette.border },
    table: block,
    tr: block,
  });
}
