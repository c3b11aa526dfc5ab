import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { RecoveryLink } from '@/components/recovery/RecoveryLink';
import { AdviceCard } from '@/components/result/AdviceCard';
import { FoundLinks } from '@/components/result/FoundLinks';
import { HostCard } from '@/components/result/HostCard';
import { MessageCard } from '@/components/result/MessageCard';
import { MissingResult } from '@/components/result/MissingResult';
import { OpenLinkDialog } from '@/components/result/OpenLinkDialog';
import { PayloadCard } from '@/components/result/PayloadCard';
import { ReasonList } from '@/components/result/ReasonList';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultNotices } from '@/components/result/ResultNotices';
import { ScoreCard } from '@/components/result/ScoreCard';
import { SourceTags } from '@/components/result/SourceTags';
import { VerdictBanner } from '@/components/result/VerdictBanner';
import { WebRiskAttribution } from '@/components/result/WebRiskAttribution';
import { useResult } from '@/features/checks/hooks/useResult';

export default function ResultRoute() {
  const { t } = useTranslation('result');
  const { id } = useLocalSearchParams();
  const { result, allowance, isConfirmingOpen, ...actions } = useResult(id);
  if (!result) return <MissingResult />;

  return (
    <Screen
      footer={<ResultActions onOpen={actions.requestOpen} result={result} />}
      title={t('title')}
    >
      <VerdictBanner result={result} />
      <ResultNotices result={result} />
      {result.verdict !== 'not_a_link' && <ScoreCard score={result.score} />}
      {result.remoteStatus && <SourceTags sources={result.sources} />}
      {result.link && <HostCard link={result.link} url={result.normalizedUrl} />}
      {result.payload && <PayloadCard payload={result.payload} />}
      {result.reasons.length > 0 && <ReasonList reasons={result.reasons} />}
      {result.hasWebRiskMatch && (
        <WebRiskAttribution onOpenUrl={actions.openUrl} threatType={result.threatType} />
      )}
      {result.links.length > 0 && (
        <FoundLinks
          allowance={allowance}
          isMessageFlagged={result.isFlagged}
          links={result.links}
          onCheckLink={actions.checkLink}
        />
      )}
      <AdviceCard advice={result.advice} />
      {(result.isFlagged || result.hasFlaggedPayloadLink) && <RecoveryLink />}
      {result.kind === 'sms' && <MessageCard text={result.input} />}
      <AppText align="center" color="textTertiary" variant="caption">
        {t('disclaimer')}
      </AppText>
      {isConfirmingOpen && (
        <OpenLinkDialog
          onCancel={actions.cancelOpen}
          onConfirm={actions.confirmOpen}
          result={result}
        />
      )}
    </Screen>
  );
}
