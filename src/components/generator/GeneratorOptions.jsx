import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import { ToggleRow } from '@/components/common/ToggleRow';
import { CHARACTER_SETS } from '@/lib/passwords/generatePassword';

import { LengthSlider } from './LengthSlider';

export function GeneratorOptions({ generator }) {
  const { t } = useTranslation('generator');
  const { excludesLookalikes, length, setNames } = generator.options;

  return (
    <RowGroup>
      <LengthSlider
        length={length}
        onChange={generator.setLength}
        onSlidingChange={generator.setIsSliding}
      />
      {Object.keys(CHARACTER_SETS).map((setName) => (
        <ToggleRow
          key={setName}
          onValueChange={() => generator.toggleCharacterSet(setName)}
          subtitle={t(`sets.${setName}.sample`)}
          title={t(`sets.${setName}.title`)}
          value={setNames.includes(setName)}
        />
      ))}
      <ToggleRow
        onValueChange={generator.setExcludesLookalikes}
        subtitle={t('lookalikes.sample')}
        title={t('lookalikes.title')}
        value={excludesLookalikes}
      />
    </RowGroup>
  );
}
