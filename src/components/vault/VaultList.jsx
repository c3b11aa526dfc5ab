import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { getInputConcealment } from '@/components/passwords/concealment';
import { RecordList } from '@/components/common/RecordList';
import { SPACING } from '@/theme/layout';

import { VaultRow } from './VaultRow';

function SearchField({ vault: { isProtected, query, setQuery } }) {
  const { t } = useTranslation('vault');

  return (
    <View style={styles.search}>
      <TextField
        accessory={
          query !== '' && (
            <IconButton icon="x" label={t('search.clear')} onPress={() => setQuery('')} />
          )
        }
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        label={t('search.label')}
        onChangeText={setQuery}
        placeholder={t('search.placeholder')}
        style={getInputConcealment(isProtected)}
        value={query}
      />
    </View>
  );
}

export function VaultList({ vault }) {
  const { t } = useTranslation('vault');

  return (
    <RecordList
      contentContainerStyle={styles.content}
      data={vault.matchingEntries}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon="search"
          message={t('search.noMatchMessage')}
          title={t('search.noMatchTitle')}
          tone="purple"
        />
      }
      ListHeaderComponent={<SearchField vault={vault} />}
      renderItem={({ item }) => (
        <VaultRow
          entry={item}
          isProtected={vault.isProtected}
          isReused={vault.reusedFingerprints.has(item.fingerprint)}
          onOpen={vault.openEntry}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
  search: { paddingBottom: SPACING.section },
});
