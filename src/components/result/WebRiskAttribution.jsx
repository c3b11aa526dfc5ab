import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';

// Google's terms require both links on every warning that is based on Web Risk.
const ADVISORY_URL = 'https://cloud.google.com/web-risk/docs/advisory';
const THREAT_INFO_URLS = {
  MALWARE: 'https://developers.google.com/search/docs/advanced/security/malware',
  SOCIAL_ENGINEERING: 'https://www.antiphishing.org',
  UNWANTED_SOFTWARE: 'https://www.google.com/about/company/unwanted-software-policy.html',
};

export function WebRiskAttribution({ threatType, onOpenUrl }) {
  const { t } = useTranslation('result');
  const links = [
    { title: t('webRisk.advisory'), url: ADVISORY_URL },
    { title: t('webRisk.learnMore'), url: THREAT_INFO_URLS[threatType] ?? ADVISORY_URL },
  ];

  return (
    <RowGroup>
      {links.map(({ title, url }) => (
        <ListRow
          key={title}
          onPress={() => onOpenUrl(url)}
          role="link"
          title={title}
          trailing={<Icon color="blue" name="external-link" size={18} />}
        />
      ))}
    </RowGroup>
  );
}
