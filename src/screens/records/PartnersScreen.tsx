import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { StackScreen } from '../../components/StackScreen';
import { LIST_CONTENT_STYLE } from '../../constants/theme';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listPartnersByState } from '../../logbook/records/recordQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { ArchivedRecords } from './ArchivedRecords';

export function PartnersScreen({ navigation }: StackScreenProps<'Partners'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { active, archived } = useLogbookQuery(listPartnersByState, searchText);
  const hasMatches = active.length + archived.length > 0;
  const isSearching = searchText !== '';
  const openForm = (partnerId?: string) => navigation.navigate('PartnerForm', { partnerId });

  const emptyState = isSearching ? (
    <EmptyState icon="search" title={t('records.partners.noMatch')} message={t('records.partners.noMatchMessage')} />
  ) : (
    <EmptyState icon="people" title={t('records.partners.empty')} message={t('records.partners.emptyMessage')} />
  );

  return (
    <StackScreen
      title={t('records.partners.title')}
      scrollable={false}
      footer={<Button icon="add" label={t('records.partners.add')} onPress={openForm} />}
    >
      {(hasMatches || isSearching) && (
        <SearchField
          label={t('records.partners.search')}
          value={searchText}
          onChangeText={setSearchText}
          className="mx-4 mb-3 mt-1"
        />
      )}
      <FlashList
        data={active}
        CellRendererComponent={ListCell}
        keyExtractor={({ id }) => id}
        renderItem={({ item: partner }) => (
          <View className="pb-2">
            <Card padded={false} className="py-1">
              <ListRow
                icon="person"
                title={partner.name}
                subtitle={partner.defaultPurpose ?? undefined}
                onPress={() => openForm(partner.id)}
              />
            </Card>
          </View>
        )}
        ListFooterComponent={
          <View className="gap-3">
            {hasMatches ? <ArchivedRecords records={archived} onOpen={openForm} /> : emptyState}
          </View>
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </StackScreen>
  );
}
