import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Divider } from '@/components/ui/Divider';
import { LANGUAGES, type Language } from '@/logic/ruleset/constants';
import type { LanguageSetting } from '@/logic/settings';

/** Each language's own name, so that its speakers find it whatever the current language is. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' };

interface LanguageCardProps {
  selectedSetting: LanguageSetting;
  onSelect: (setting: LanguageSetting) => void;
}

export function LanguageCard({ selectedSetting, onSelect }: LanguageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush role="radiogroup" aria-label={t('settings.language.title')}>
      <ChoiceRow
        role="radio"
        title={t('settings.language.system')}
        description={t('settings.language.systemDescription')}
        checked={selectedSetting === 'system'}
        onPress={() => onSelect('system')}
      />
      {LANGUAGES.map((language) => (
        <Fragment key={language}>
          <Divider />
          <ChoiceRow
            role="radio"
            title={LANGUAGE_NAMES[language]}
            checked={selectedSetting === language}
            onPress={() => onSelect(language)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
