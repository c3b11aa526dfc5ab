import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { NumberedSteps } from '@/components/common/NumberedSteps';
import { RowGroup } from '@/components/common/RowGroup';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/theme/layout';

export function ScenarioCard({ name, icon, tone, hasPasswordTools }) {
  const { t } = useTranslation('recovery');
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, summary, steps } = t(`scenarios.${name}`, { returnObjects: true });

  return (
    <RowGroup>
      <ListRow
        aria-expanded={isExpanded}
        icon={icon}
        onPress={() => setIsExpanded(!isExpanded)}
        subtitle={summary}
        title={title}
        tone={tone}
        trailing={<Icon color="textTertiary" name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      />
      {isExpanded && (
        <View style={styles.steps}>
          <NumberedSteps steps={steps} />
          {hasPasswordTools && (
            <>
              <Button
                icon="key"
                isSmall
                label={t('openGenerator')}
                onPress={() => router.navigate(ROUTES.generator)}
              />
              <Button
                icon="lock"
                isSmall
                label={t('openVault')}
                onPress={() => router.dismissTo(ROUTES.vault)}
                variant="secondary"
              />
            </>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.item, padding: SPACING.section },
});
