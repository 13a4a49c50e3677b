import { foldForSearch } from '@carrel/common/text';
import { CITIES } from '@carrel/common/venues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { MenuRow } from '../../components/MenuRow';
import { TextField } from '../../components/TextField';

const CITY_NAMES = CITIES.map(({ name }) => name).sort(new Intl.Collator('en').compare);

interface CityDialogProps {
  onSelect: (cityName: string) => void;
  onClose: () => void;
}

export function CityDialog({ onSelect, onClose }: CityDialogProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = foldForSearch(query.trim());
  const cityNames = CITY_NAMES.filter((name) => foldForSearch(name).includes(searchText));

  function selectCity(cityName: string) {
    onSelect(cityName);
    onClose();
  }

  return (
    <Dialog title={t('meetup.chooseCity')} onClose={onClose}>
      <TextField label={t('common.search')} value={query} onChangeText={setQuery} />
      <View>
        {cityNames.length === 0 && <AppText tone="muted">{t('common.noResults')}</AppText>}
        {cityNames.map((name) => (
          <MenuRow key={name} label={name} onPress={() => selectCity(name)} />
        ))}
      </View>
    </Dialog>
  );
}
