import type { OrderView } from '@field-repair/client';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView, type ViewProps } from 'react-native';
import { haptics } from '../../platform/haptics.ts';
import { BelowTheFold } from '../../ui/below-the-fold.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FieldError } from '../../ui/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { MissingOrder, OrderHeader } from '../order/missing-order.tsx';
import { useRoutedOrder } from '../order/use-order.ts';
import { showTab } from '../orders/orders-tab.ts';
import { intakeOf } from '../photos/photo-intake.ts';
import { useFormats } from '../words/formats.tsx';
import { joined } from '../words/order-words.ts';
import { ExtrasPart, LinesPart, PaymentPart, PhotosPart, useTotal } from './settlement-parts.tsx';
import {
  problemsOf,
  useMoneyFormat,
  useSettlementForm,
  type Part,
  type SettlementForm,
} from './use-settlement-form.ts';

function RunningTotal({ form }: { form: SettlementForm }): ReactElement {
  const { t } = useLingui();
  const total = useFormats().money(useTotal(form));
  return (
    <Column accessible role="status" aria-label={t`Total ${total}`}>
      <Text variant="small" color="faded" maxScale={1.4}>{t`Total`}</Text>
      <Text variant="title">{total}</Text>
    </Column>
  );
}

function Form({ order }: { order: OrderView }): ReactElement {
  const { t } = useLingui();
  const orderId = order.id;
  const format = useMoneyFormat();
  const scroll = useRef<ScrollView>(null);
  const parts = useRef<Partial<Record<Part, View | null>>>({});
  const [phase, setPhase] = useState<'editing' | 'submitting' | 'leaving'>('editing');
  const busy = phase !== 'editing';
  const { form, failure } = useSettlementForm(orderId, () => {
    setPhase('leaving');
    showTab('done', orderId);
    router.dismissTo('/');
  });

  async function submit(): Promise<void> {
    // Leaving the field commits what the keyboard was still composing.
    Keyboard.dismiss();
    setPhase('submitting');
    await intakeOf(orderId).idle;
    await form.handleSubmit();
    setPhase((now) => (now === 'leaving' ? now : 'editing'));
    const [wrong] = Object.keys(problemsOf(form.state.values, format)) as Part[];
    if (!wrong) return;
    haptics.warning();
    parts.current[wrong]?.measure((_x, y) => scroll.current?.scrollTo({ y }));
  }

  // Each part follows the form by itself, so neither Submit nor the order's news redraws them.
  const fields = useMemo(() => {
    const place = (part: Part): ViewProps & { ref: (view: View | null) => void } => ({
      collapsable: false,
      ref: (view) => void (parts.current[part] = view),
    });
    return (
      <>
        {' '}
        <View {...place('lines')}>
          <LinesPart form={form} />
        </View>
        <View {...place('payment_method')}>
          <PaymentPart form={form} />
        </View>
        <BelowTheFold>
          <View {...place('photos')}>
            <PhotosPart form={form} orderId={orderId} />
          </View>
          <View {...place('notes')}>
            <ExtrasPart form={form} />
          </View>
        </BelowTheFold>
      </>
    );
  }, [form, orderId]);
  const header = (
    <OrderHeader title={joined(t`Settlement`, order.customer_name)} orderId={orderId} />
  );

  // Its own Submit settles the order a moment before this screen leaves.
  if (order.status !== 'in_progress' && !busy) {
    return (
      <Screen
        header={header}
        footer={<Button kind="main" label={t`Back to the order`} onPress={goBack} />}
      >
        <EmptyState
          icon="docket"
          title={t`This order is not in progress`}
          hint={t`If the customer has paid, tell dispatch the amount.`}
        >
          <RunningTotal form={form} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      scrollRef={scroll}
      footer={
        <>
          <FieldError message={failure} />
          <Row wrap gap="lg">
            <RunningTotal form={form} />
            <Button kind="main" grow label={t`Submit`} busy={busy} onPress={submit} />
          </Row>
        </>
      }
    >
      {fields}
    </Screen>
  );
}

export function SettlementScreen(): ReactElement {
  const routed = useRoutedOrder();
  return routed.order ? (
    <Form key={routed.id} order={routed.order} />
  ) : (
    <MissingOrder {...routed} />
  );
}
