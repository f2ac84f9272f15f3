import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import type { ColorName } from '../../ui/tokens.ts';
import { chooseLanguage, languageNames, otherLanguage } from './language.ts';

/** Offers the language that is not in use. */
export function LanguageButton({ color }: { color?: ColorName }): ReactElement {
  const other = otherLanguage(useLingui().i18n.locale);
  return (
    <Button
      kind="plain"
      icon="globe"
      color={color}
      label={languageNames[other]}
      onPress={() => chooseLanguage(other)}
    />
  );
}
