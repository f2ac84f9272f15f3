import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { Field, type FieldProps } from '../../ui/field.tsx';

export function PasswordField(props: FieldProps): ReactElement {
  const { t } = useLingui();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          icon={shown ? 'eyeShut' : 'eye'}
          label={shown ? t`Hide password` : t`Show password`}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
