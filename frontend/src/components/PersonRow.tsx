import type { AvatarDesign } from '@carrel/common/entities/avatar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../utils/formatters';
import { layout } from '../utils/layout';
import { AppText } from './AppText';
import { PersonaAvatar } from './PersonaAvatar';

interface PersonRowProps {
  avatar: AvatarDesign | null;
  photoUrl?: string | null;
  name: string;
  details?: Parameters<typeof joinDetails>[0];
  /** Rendered at the end of the row. */
  children?: ReactNode;
}

export function PersonRow({ avatar, photoUrl, name, details = [], children }: PersonRowProps) {
  return (
    <View style={styles.row}>
      <PersonaAvatar avatar={avatar} photoUrl={photoUrl} />
      <View style={layout.fill}>
        <AppText variant="name" numberOfLines={2}>
          {name}
        </AppText>
        {details.some(Boolean) && (
          <AppText variant="detail" tone="muted" numberOfLines={3}>
            {joinDetails(details)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
