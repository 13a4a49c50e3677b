import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout } from '../utils/layout';
import { AppText } from './AppText';

/** Content under a small caption. */
export function Section({ caption, children }: PropsWithChildren<{ caption?: string }>) {
  return (
    <View style={layout.tightStack}>
      {caption && (
        <AppText role="heading" variant="detailBold" tone="muted">
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}
