import type { Order, Point } from '@field-repair/core';
import type { Crs } from '@field-repair/core/places/coordinates';
import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useBoard } from '../api/queries.ts';
import { Map } from '../map/map.tsx';
import { useDesk } from '../shell/desk-context.ts';
import { FieldErrors } from '../ui/errors.ts';
import { Choices, Field } from '../ui/form.tsx';
import { loadGeocoder, useGeocoder } from './geocoding.ts';
import { parseCoordinates, pointOf } from './place.ts';

type Place = Pick<Order, 'lat' | 'lng' | 'place_approximate'>;

interface Picker {
  point: Point | null;
  /** What to save. It throws if the pasted text is not a point. */
  read: () => Promise<Place>;
  view: ReactNode;
}

const placeAt = (point: Point | null, approximate: boolean): Place => ({
  lat: point?.lat ?? null,
  lng: point?.lng ?? null,
  place_approximate: point !== null && approximate,
});

/** An order's place: pasted, else clicked, else what it had at this address, else the geocoder's. */
export function usePlacePicker(address: string, order?: Order): Picker {
  const hasStreets = useDesk().services.map_style_url !== null;
  const crew = useBoard().data?.flatMap(({ position }) => position ?? []) ?? [];
  const geocoder = useGeocoder();
  const [typed, setTyped] = useState('');
  const [crs, setCrs] = useState<Crs>('gcj02');
  const [clicked, setClicked] = useState<Place | null>(null);

  const pasted = parseCoordinates(typed, crs);
  const earlier = order && pointOf(order) && placeAt(pointOf(order), order.place_approximate);
  const kept = address.trim() === order?.address ? earlier : null;
  const chosen = (pasted && placeAt(pasted, false)) ?? clicked ?? kept;
  const found = geocoder?.lookup(address) ?? null;
  const place = chosen ?? placeAt(found, true);
  const point = pointOf(place);

  async function read(): Promise<Place> {
    if (typed.trim() && !pasted) {
      throw new FieldErrors({ coordinates: t`Paste two numbers, such as 121.473700,31.230400.` });
    }
    return chosen ?? placeAt((await loadGeocoder()).lookup(address), true);
  }

  function pick(at: Point): void {
    setTyped('');
    // Nobody can find a door on the outline map, and an exact pin would be navigated to.
    setClicked(placeAt(at, !hasStreets));
  }

  const area = found?.district ?? found?.city ?? found?.province ?? '';
  const [tone, status] = !point
    ? [
        'faded',
        t`No pin yet. Click the map or paste coordinates; without one, the technician navigates by the address.`,
      ]
    : !place.place_approximate
      ? ['green', t`Exact pin. The technician navigates to this point.`]
      : chosen
        ? ['amber', t`Approximate pin. The technician navigates by the address.`]
        : [
            'amber',
            t`Approximate: the centre of ${area}. The technician navigates by the address.`,
          ];
  const mark = <span className={`job-mark red ${place.place_approximate ? 'approximate' : ''}`} />;
  const framed = pasted ?? found;

  const view = (
    <>
      <Map
        pins={point ? [{ id: 'place', point, mark }] : []}
        view={{ key: `${framed?.lat},${framed?.lng}`, points: point ? [point] : crew }}
        onPick={pick}
      />
      <div className={`banner ${tone}`} role="status">
        <span>{status}</span>
        {earlier && !chosen && !earlier.place_approximate && (
          <button
            type="button"
            onClick={() => setClicked(earlier)}
          >{t`Keep the earlier pin`}</button>
        )}
        {clicked?.place_approximate && !pasted && (
          <button
            type="button"
            onClick={() => setClicked({ ...clicked, place_approximate: false })}
          >{t`This is the door`}</button>
        )}
      </div>
      <div className="pair">
        <Field
          name="coordinates"
          label={t`Coordinates (optional)`}
          placeholder="121.473700,31.230400"
          value={typed}
          onChange={({ target }: { target: { value: string } }) => setTyped(target.value)}
        />
        <Choices
          name="copied_from"
          label={t`Copied from`}
          initial={crs}
          onChange={(value) => setCrs(value as Crs)}
          options={[
            { value: 'gcj02', label: t`Amap` },
            { value: 'bd09', label: t`Baidu` },
            { value: 'wgs84', label: 'GPS' },
          ]}
        />
      </div>
    </>
  );
  return { point, read, view };
}
