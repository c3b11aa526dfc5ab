import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { TOOLS } from '@/constants/tools';

import { AllowanceNotice } from './AllowanceNotice';

/** The layout shared by URL Check and SMS Check. `children` is the input field. */
export function CheckFormScreen({ kind, form, children }) {
  const { t } = useTranslation('checks');
  const { allowance, inputLength, clearInput, pasteInput, submitForm } = form;
  const { icon, tone } = TOOLS[kind];

  return (
    <Screen
      footer={
        <Button
          disabled={allowance.isExhausted}
          icon="shield"
          label={t('check')}
          onPress={submitForm}
        />
      }
      title={t(`home:tools.${kind}.title`)}
    >
      <OfflineNotice />
      <AllowanceNotice allowance={allowance} />
      {children}
      <Columns>
        <Button
          icon="clipboard"
          isSmall
          label={t('paste')}
          onPress={pasteInput}
          variant="secondary"
        />
        <Button
          disabled={inputLength === 0}
          icon="x"
          isSmall
          label={t('clear')}
          onPress={clearInput}
          variant="secondary"
        />
      </Columns>
      <RowGroup>
        <ListRow
          icon={icon}
          subtitle={t(`${kind}.helpMessage`)}
          title={t(`${kind}.helpTitle`)}
          tone={tone}
        />
      </RowGroup>
      <Notice icon="lock" message={t(`${kind}.privacy.${allowance.tier}`)} tone="neutral" />
    </Screen>
  );
}
