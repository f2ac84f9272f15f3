import type { Order } from '@field-repair/core';
import { newOrderSchema } from '@field-repair/core/console';
import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useDesk } from '../shell/desk-context.ts';
import { checked } from '../ui/errors.ts';
import { Field, FormDialog, type Values } from '../ui/form.tsx';
import { AppointmentField, readAppointment, TechnicianChoices } from './order-fields.tsx';
import { usePlacePicker } from './place-picker.tsx';

const PLACE_FIELDS = ['address', 'lat', 'lng', 'place_approximate'];

/** Only what the dispatcher changed, so that a colleague's edit of another field survives. */
function changedFields(before: Order, after: object): object {
  const fields = Object.entries(after);
  const changed = fields
    .filter(([name, value]) => value !== before[name as keyof Order])
    .map(([name]) => name);
  const moved = changed.some((name) => PLACE_FIELDS.includes(name));
  return Object.fromEntries(
    fields.filter(([name]) => changed.includes(name) || (moved && PLACE_FIELDS.includes(name))),
  );
}

/** Creates an order, or edits the given one. */
export function OrderForm(props: { order?: Order }): ReactNode {
  const { api, company } = useDesk();
  const [order] = useState(props.order);
  const [address, setAddress] = useState(order?.address ?? '');
  const place = usePlacePicker(address, order);

  async function submit(values: Values, idempotencyKey: string): Promise<unknown> {
    const body = checked(newOrderSchema, {
      ...values,
      ...(await place.read()),
      ...(!order && { technician_id: values.technician_id || null }),
      appointment_at: readAppointment(values, company, order?.appointment_at),
    });
    if (!order) return api.send('POST', '/orders', { body, idempotencyKey });
    const changes = changedFields(order, body);
    return (
      Object.keys(changes).length > 0 && api.send('PATCH', `/orders/${order.id}`, { body: changes })
    );
  }

  return (
    <FormDialog
      shape="wide"
      title={order ? t`Edit order` : t`New order`}
      action={order ? t`Save` : t`Create order`}
      submit={submit}
    >
      <div className="pair">
        <div className="stack">
          <div className="pair">
            <Field name="customer_name" label={t`Customer`} defaultValue={order?.customer_name} />
            <Field
              name="customer_phone"
              label={t`Phone`}
              type="tel"
              defaultValue={order?.customer_phone}
            />
          </div>
          <Field
            name="address"
            label={t`Address`}
            value={address}
            onChange={({ target }: { target: { value: string } }) => setAddress(target.value)}
          />
          <Field name="fault" label={t`Fault`} rows={2} defaultValue={order?.fault} />
          <AppointmentField initial={order?.appointment_at} />
          {!order && <TechnicianChoices place={place.point} initial={null} />}
        </div>
        <div className="stack">{place.view}</div>
      </div>
    </FormDialog>
  );
}
