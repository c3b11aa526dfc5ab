import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreachPanel } from '@/components/breach/BreachPanel';
import { AppText } from '@/components/common/AppText';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ActionRow } from '@/components/passwords/ActionRow';
import { getDisplayLabel } from '@/components/passwords/concealment';
import { CopyButton, RevealButton } from '@/components/passwords/PasswordButtons';
import { PasswordCard } from '@/components/passwords/PasswordCard';
import { formatDate } from '@/utils/dates';

import { LabelDialog } from './LabelDialog';
import { ReuseNotice } from './ReuseNotice';

export function EntryDetails({ details }) {
  const { t } = useTranslation('vault');
  const { entry, isProtected, revealedPassword } = details;
  const label = getDisplayLabel(entry.label, isProtected);

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {label}
        </AppText>
        <AppText color="textTertiary" variant="small">
          {t('entry.savedOn', { date: formatDate(entry.createdAt) })}
        </AppText>
      </View>
      <PasswordCard password={revealedPassword}>
        <ActionRow>
          <RevealButton isRevealed={revealedPassword !== null} onPress={details.toggleReveal} />
          <CopyButton onPress={details.copyPassword} variant="primary" />
        </ActionRow>
      </PasswordCard>
      <ReuseNotice isProtected={isProtected} labels={details.reusingLabels} />
      <BreachPanel
        breach={details.breach}
        onCheck={details.checkBreach}
        storedResult={details.storedBreachResult}
      />
      <RowGroup>
        <ListRow
          icon="edit-3"
          onPress={details.requestRename}
          title={t('entry.rename')}
          tone="blue"
        />
        <ListRow
          icon="trash-2"
          isDestructive
          onPress={details.requestDelete}
          title={t('common:delete')}
        />
      </RowGroup>
      <LabelDialog
        dialog={details.renameDialog}
        icon="edit-3"
        isProtected={isProtected}
        title={t('entry.rename')}
      />
      {details.isConfirmingDelete && (
        <Dialog
          confirmLabel={t('common:delete')}
          icon="trash-2"
          isDestructive
          message={t('entry.confirmDeleteMessage', { label })}
          onCancel={details.cancelDelete}
          onConfirm={details.confirmDelete}
          title={t('entry.confirmDeleteTitle')}
          tone="red"
        />
      )}
    </>
  );
}
