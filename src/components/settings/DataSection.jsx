import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ServerDeletionNotice } from '@/components/privacy/ServerDeletionNotice';
import { WipeDialog } from '@/components/privacy/WipeDialog';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/theme/layout';

function ServerDeletionRow({ serverDeletion: { isPending, status, requestDeletion } }) {
  const { t } = useTranslation('privacy');

  return (
    <>
      {/* Above the row, so that it appears where the user tapped and never off screen. */}
      {status !== 'idle' && (
        <View style={styles.notice}>
          <ServerDeletionNotice status={status} />
        </View>
      )}
      <ListRow
        disabled={isPending}
        icon="cloud-off"
        isDestructive
        onPress={requestDeletion}
        subtitle={t('serverDeletion.subtitle')}
        title={t('serverDeletion.action')}
        trailing={false}
      />
    </>
  );
}

export function DataSection({ serverDeletion, wipe }) {
  const { t } = useTranslation('privacy');

  return (
    <>
      <RowGroup icon="eye-off" title={t('settings:data.title')} tone="green">
        <ListRow
          icon="file-text"
          onPress={() => router.navigate(ROUTES.privacy)}
          subtitle={t('statement.subtitle')}
          title={t('statement.title')}
          tone="green"
        />
        <ServerDeletionRow serverDeletion={serverDeletion} />
        <ListRow
          icon="trash-2"
          isDestructive
          onPress={wipe.openDialog}
          subtitle={t('wipe.subtitle')}
          title={t('wipe.action')}
        />
      </RowGroup>
      {wipe.isDialogOpen && <WipeDialog wipe={wipe} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.section, paddingTop: 14 },
});
