import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { useStyles } from '../../hooks/useStyles';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';

const END_THRESHOLD = 48;

/** Follows its growing content, except after the person has scrolled up to read. */
export function Transcript({ children }: PropsWithChildren) {
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < END_THRESHOLD) isFollowing.current = true;
    else if (contentOffset.y < previousOffset.current) isFollowing.current = false;
    previousOffset.current = contentOffset.y;
  }

  function followContent() {
    if (isFollowing.current) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.padded, layout.stack]}
      scrollEventThrottle={16}
      onScroll={(event) => trackScroll(event.nativeEvent)}
      onContentSizeChange={followContent}
      onLayout={followContent}
    >
      {children}
    </ScrollView>
  );
}

/** What the person wrote to the coach. */
export function OwnEntry({ text }: { text: string }) {
  return (
    <View style={useStyles(createStyles).bubble}>
      <AppText isUserText selectable>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '88%',
      alignSelf: 'flex-end',
      paddingHorizontal: 12,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.lg,
      borderBottomEndRadius: RADII.xs,
      backgroundColor: palette.accentSoft,
    },
  });
