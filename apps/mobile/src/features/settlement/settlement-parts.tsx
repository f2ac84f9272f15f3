import type { Draft } from '@field-repair/client';
import { countCodePoints, limits, paymentMethodSchema, totalCents } from '@field-repair/core';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from '@tanstack/react-form';
import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { Checkbox } from '../../ui/choice.tsx';
import { Docket, Rule, Section } from '../../ui/docket.tsx';
import { Field } from '../../ui/field.tsx';
import { Column } from '../../ui/layout.tsx';
import { PaymentPicker } from '../payment/payment-picker.tsx';
import { PhotosField } from '../photos/photos-field.tsx';
import { LinesField } from './lines-field.tsx';
import { isBlank, readLines, type Line } from './read-draft.ts';
import { SignatureField } from './signature-field.tsx';
import {
  problemsOf,
  useMoneyFormat,
  type Part,
  type SettlementForm,
} from './use-settlement-form.ts';

// Each part selects only what it shows, so a keystroke redraws one of them.

interface PartProps {
  form: SettlementForm;
}

function useValue<Name extends keyof Draft>(form: SettlementForm, name: Name): Draft[Name] {
  return useSelector(form.store, ({ values }) => values[name]);
}

function useProblem(form: SettlementForm, part: Part): string | undefined {
  const format = useMoneyFormat();
  return useSelector(form.store, ({ values, submissionAttempts }) =>
    submissionAttempts > 0 ? problemsOf(values, format)[part] : undefined,
  );
}

export function useTotal(form: SettlementForm): number {
  const format = useMoneyFormat();
  return useSelector(form.store, ({ values }) => totalCents(readLines(values.lines, format).items));
}

const billed = (lines: Line[]): string => JSON.stringify(lines.filter((line) => !isBlank(line)));

export function LinesPart({ form }: PartProps): ReactElement {
  const onChange = useCallback(
    (change: (lines: Line[]) => Line[]) => {
      const { lines, signature } = form.state.values;
      const changed = change(lines);
      // The customer signed the old bill.
      if (signature && billed(changed) !== billed(lines)) form.setFieldValue('signature', null);
      form.setFieldValue('lines', changed);
    },
    [form],
  );
  return (
    <LinesField
      lines={useValue(form, 'lines')}
      onChange={onChange}
      submitted={useSelector(form.store, (state) => state.submissionAttempts > 0)}
      error={useProblem(form, 'lines')}
    />
  );
}

export function PaymentPart({ form }: PartProps): ReactElement {
  const { t } = useLingui();
  const payment_method = useValue(form, 'payment_method');
  const payment_channel = useValue(form, 'payment_channel');
  const format = useMoneyFormat();
  const total = useTotal(form);
  const whole = useSelector(form.store, ({ values }) => readLines(values.lines, format).sound);
  const cents = useDeferredValue(whole ? total : null);
  const error = useProblem(form, 'payment_method');
  return useMemo(
    () => (
      <Section title={t`Payment method`}>
        <PaymentPicker
          methods={paymentMethodSchema.options}
          cents={cents}
          value={{ payment_method, payment_channel }}
          onChange={(payment) => {
            form.setFieldValue('payment_channel', payment.payment_channel);
            form.setFieldValue('payment_method', payment.payment_method);
          }}
          error={error}
        />
      </Section>
    ),
    [t, form, cents, payment_method, payment_channel, error],
  );
}

export function PhotosPart({ form, orderId }: PartProps & { orderId: string }): ReactElement {
  return (
    <PhotosField
      orderId={orderId}
      photos={useValue(form, 'photos')}
      onRemove={(index) =>
        form.setFieldValue('photos', (photos) => photos.filter((_, i) => i !== index))
      }
      error={useProblem(form, 'photos')}
    />
  );
}

function SignaturePart({ form }: PartProps): ReactElement {
  const format = useMoneyFormat();
  const lines = useValue(form, 'lines');
  const { items, sound } = useMemo(() => readLines(lines, format), [lines, format]);
  return (
    <SignatureField
      items={sound && items.length > 0 ? items : null}
      signature={useValue(form, 'signature')}
      onChange={(signature) => form.setFieldValue('signature', signature)}
    />
  );
}

export function ExtrasPart({ form }: PartProps): ReactElement {
  const { t } = useLingui();
  const notes = useValue(form, 'notes');
  return (
    <Docket>
      <Column pad="md" gap="xs">
        <Field
          multiline
          label={t`Notes`}
          placeholder={t`What you found and did (optional)`}
          hint={notes ? `${countCodePoints(notes.trim())} / ${limits.notes}` : undefined}
          value={notes}
          onChange={(text) => form.setFieldValue('notes', text)}
          error={useProblem(form, 'notes')}
        />
        <Checkbox
          label={t`Needs another visit`}
          checked={useValue(form, 'needs_follow_up')}
          onChange={(checked) => form.setFieldValue('needs_follow_up', checked)}
        />
      </Column>
      <Rule />
      <SignaturePart form={form} />
    </Docket>
  );
}
