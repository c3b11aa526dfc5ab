import { useTranslation } from 'react-i18next';

import { BreachPanel } from '@/components/breach/BreachPanel';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { GeneratorLinks } from '@/components/generator/GeneratorLinks';
import { GeneratorOptions } from '@/components/generator/GeneratorOptions';
import { SaveReminder } from '@/components/generator/SaveReminder';
import { StrengthMeter } from '@/components/generator/StrengthMeter';
import { ActionRow } from '@/components/passwords/ActionRow';
import { CopyButton } from '@/components/passwords/PasswordButtons';
import { PasswordCard } from '@/components/passwords/PasswordCard';
import { LabelDialog } from '@/components/vault/LabelDialog';
import { NoBackupNotice } from '@/components/vault/SaveNotices';
import { useGenerator } from '@/features/generator/hooks/useGenerator';

export default function GeneratorRoute() {
  const { t } = useTranslation('generator');
  const generator = useGenerator();
  const { isProtected, isSaved } = generator;

  return (
    <Screen
      footer={
        <Button
          disabled={isSaved}
          icon={isSaved ? 'check' : 'lock'}
          label={t(isSaved ? 'saved' : 'vault:save')}
          onPress={generator.requestSave}
        />
      }
      title={t('title')}
    >
      <GeneratorLinks />
      <PasswordCard password={isProtected ? generator.password : null}>
        <StrengthMeter entropyBits={generator.entropyBits} />
        <ActionRow>
          <Button
            icon="refresh-cw"
            isSmall
            label={t('regenerate')}
            onPress={generator.regeneratePassword}
            variant="secondary"
          />
          <CopyButton onPress={generator.copyPassword} />
        </ActionRow>
        {generator.needsSaveReminder && (
          <SaveReminder
            isReplaced={generator.isCopyReplaced}
            onRestore={generator.restoreCopiedPassword}
          />
        )}
        <BreachPanel breach={generator.breach} onCheck={generator.checkBreach} />
      </PasswordCard>
      {generator.hasRecordingFailed && <ErrorNotice message={t('history.recordFailed')} />}
      <GeneratorOptions generator={generator} />
      <LabelDialog
        dialog={generator.saveDialog}
        icon="lock"
        isProtected={isProtected}
        title={t('vault:saveTitle')}
      >
        <NoBackupNotice />
      </LabelDialog>
    </Screen>
  );
}
