import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDisplayText } from '@/utils/displayText';

import { AppText } from './AppText';
import { Button } from './Button';

const MAX_INLINE_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 5;

/** Shows untrusted `text` safely, collapsed if it would push the rest of the page out of reach. */
export function ExpandableText({ text, ...textProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > MAX_INLINE_LENGTH && !isExpanded;

  return (
    <>
      <AppText
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        selectable={!isCollapsed}
        {...textProps}
      >
        {toDisplayText(text)}
      </AppText>
      {isCollapsed && (
        <Button
          icon="chevron-down"
          isSmall
          label={t('showAll')}
          onPress={() => setIsExpanded(true)}
          variant="quiet"
        />
      )}
    </>
  );
}
