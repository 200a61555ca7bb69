import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSearchRegionsQuery, useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { EmptyState } from '../EmptyState';
import { Field } from '../Field';
import { OptionCard } from '../OptionCard';
import { QueryPlaceholder } from '../QueryView';
import { TextField } from '../TextField';
import { useDebouncedValue } from '../useDebouncedValue';
import { ProfileForm, useFormValue } from './ProfileForm';

const MAX_QUERY_LENGTH = 100;

function RegionOptions({ regions, selectedRegion, onSelect }) {
  return (
    <Field>
      {regions.map(region => (
        <OptionCard
          key={region.id}
          title={region.name}
          subtitle={region.countryName}
          isSelected={region.id === selectedRegion?.id}
          onPress={() => onSelect(region)}
        />
      ))}
    </Field>
  );
}

function SearchResults({ query, ...optionProps }) {
  const { t } = useTranslation('onboarding');
  const searchQuery = useSearchRegionsQuery({ query });
  // The previous results stay in view while the next ones load.
  const regions = searchQuery.error ? undefined : searchQuery.data?.items;

  if (!regions) {
    return <QueryPlaceholder query={searchQuery} />;
  }
  if (regions.length === 0) {
    return (
      <EmptyState icon={Search} title={t('region.noMatch')} message={t('region.noMatchHint')} />
    );
  }
  return <RegionOptions regions={regions} {...optionProps} />;
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function RegionForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const form = useForm({ defaultValues: { region: user.region ?? null } });
  const regionField = useFormValue(form, 'region', value => value !== null || t('region.missing'));

  function handleSelect(region) {
    Keyboard.dismiss();
    regionField.onChange(region);
  }

  const optionProps = { selectedRegion: regionField.value, onSelect: handleSelect };
  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('region.title')}
      subtitle={t(user.isOnboarded ? 'region.changeSubtitle' : 'region.subtitle')}
      onSave={({ region }) => updateMe({ meUpdate: { regionId: region.id } })}
    >
      <TextField
        label={t('region.search')}
        icon={Search}
        value={searchText}
        error={regionField.error}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      {query ? <SearchResults query={query} {...optionProps} /> : null}
      {!query && regionField.value ? (
        <RegionOptions regions={[regionField.value]} {...optionProps} />
      ) : null}
      {!query && !regionField.value ? (
        <EmptyState icon={MapPin} title={t('region.prompt')} message={t('region.promptHint')} />
      ) : null}
    </ProfileForm>
  );
}
