import { Icon } from '@carrel/frontend/src/components/Icon';
import { Tag } from '@carrel/frontend/src/components/Tag';
import { useAppearance } from '@carrel/frontend/src/contexts/AppearanceContext';
import { layout } from '@carrel/frontend/src/utils/layout';
import { View } from 'react-native';

// Only developers see this text, so it is not in the locale catalogues.
const LABEL = 'Simulated video';

export function SimulatedVideo() {
  const { palette } = useAppearance();
  return (
    <View style={[layout.fill, layout.centered, { backgroundColor: palette.accentSoft }]}>
      <Icon name="person" size={140} tone="accent" />
      <View>
        <Tag icon="videocam-outline" label={LABEL} />
      </View>
    </View>
  );
}
