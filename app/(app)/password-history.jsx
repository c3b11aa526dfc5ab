import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Screen } from '@/components/common/Screen';
import { PasswordHistoryList } from '@/components/generator/PasswordHistoryList';
import { PasswordHistoryPlaceholder } from '@/components/generator/PasswordHistoryPlaceholder';
import { usePasswordHistory } from '@/features/generator/hooks/usePasswordHistory';

export default function PasswordHistoryRoute() {
  const { t } = useTranslation('generator', { keyPrefix: 'history' });
  const history = usePasswordHistory();
  const { deletionScope } = history;
  const hasEntries = history.entries.length > 0;

  return (
    <Screen
      footer={
        hasEntries && (
          <Button
            icon="trash-2"
            isSmall
            label={t('confirmDeletion.all.action')}
            onPress={history.requestClear}
            variant="secondary"
          />
        )
      }
      isScrollable={!hasEntries}
      title={t('title')}
    >
      {hasEntries ? (
        <PasswordHistoryList history={history} />
      ) : (
        <PasswordHistoryPlaceholder history={history} />
      )}
      {deletionScope && (
        <Dialog
          confirmLabel={t(`confirmDeletion.${deletionScope}.action`)}
          icon="trash-2"
          isDestructive
          message={t(`confirmDeletion.${deletionScope}.message`)}
          onCancel={history.cancelDeletion}
          onConfirm={history.confirmDeletion}
          title={t(`confirmDeletion.${deletionScope}.title`)}
          tone="red"
        />
      )}
    </Screen>
  );
}
