import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { getInputConcealment } from '@/components/passwords/concealment';

export function LabelField({ isProtected, ...fieldProps }) {
  const { t } = useTranslation('vault');
  return (
    <FormField
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      label={t('label.name')}
      name="label"
      placeholder={t('label.placeholder')}
      style={getInputConcealment(isProtected)}
      {...fieldProps}
    />
  );
}
