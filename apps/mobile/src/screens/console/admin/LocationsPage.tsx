import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  FormSheet,
  Input,
  ListRow,
  Notice,
  Pill,
  Row,
  Text,
  TextField,
  ToggleField,
} from '@/components/common';
import { useAppDispatch, useResource, useSchemaForm, useTask } from '@/hooks';
import { pickDocuments } from '@/services/device/reportFiles';
import { resource } from '@/services/resource';
import { sendFiles } from '@/services/uploads';
import { sendNow } from '@/store/api/direct';
import type { List } from '@vena/core/api';
import { locationSchema, searchLocations, type Location } from '@vena/core/shop';

import { AdminPage } from './AdminPage';

const LISTED = 50;
const LABELS = {
  name: 'Name',
  address: 'Street address',
  postcode: 'Postcode',
  town: 'Town',
  lat: 'Latitude',
  lng: 'Longitude',
  timeZone: 'Time zone',
  hours: 'Opening hours',
  seats: 'Draws at once',
};
const FIELDS = Object.keys(LABELS) as (keyof typeof LABELS)[];

function LocationForm({
  location,
  onClose,
}: {
  location: Partial<Location>;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const blank = Object.fromEntries(FIELDS.map(field => [field, ''])) as Record<
    keyof typeof LABELS,
    string | number
  >;
  const form = useSchemaForm(locationSchema, {
    ...blank,
    hours: 'Mon-Fri 07:00-11:00',
    seats: 1,
    open: true,
    ...location,
  });
  const save = form.submit(body =>
    dispatch(
      location.id
        ? sendNow('PUT', `/admin/locations/${location.id}`, body)
        : sendNow('POST', '/admin/locations', body)
    ).then(onClose)
  );
  return (
    <FormSheet title={location.name ?? 'New location'} form={form} onSave={save} onClose={onClose}>
      {FIELDS.map(field => (
        <TextField key={field} control={form.control} name={field} label={LABELS[field]} />
      ))}
      <ToggleField
        control={form.control}
        name="open"
        label="Takes bookings"
        hint="Appointments that are already booked stay."
      />
    </FormSheet>
  );
}

export function LocationsPage(): ReactNode {
  const locations = useResource(resource<List<Location>>('/admin/locations'));
  const { run, busy, problem } = useTask();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Partial<Location>>();
  const [imported, setImported] = useState<number>();

  async function importFile(): Promise<void> {
    setImported(undefined);
    const [file] = await pickDocuments();
    if (file)
      setImported(
        (await sendFiles<{ imported: number }>('/admin/locations/import', [file])).imported
      );
    await locations.refresh();
  }

  return (
    <AdminPage>
      <Row flexWrap="wrap">
        <Button compact icon="add" label="Add a location" onPress={() => setEditing({})} />
        <Button
          compact
          kind="secondary"
          label="Import CSV"
          busy={busy}
          onPress={() => run(importFile)}
        />
        <Text type="small" tone="secondary">
          Columns: name, address, postcode, town, lat, lng, time_zone, hours and, if you like,
          seats.
        </Text>
      </Row>
      <Notice kind="danger" text={problem} />
      <Notice kind="success" text={imported ? `Locations imported: ${imported}.` : null} />
      <Input label="Postcode or town" icon="search" value={search} onChangeText={setSearch} />
      <Loaded state={locations}>
        {({ items }) => {
          const found = searchLocations(items, search);
          return (
            <>
              <Text type="small" tone="secondary">
                {found.length > LISTED
                  ? `The first ${LISTED} of ${found.length}; search for the rest.`
                  : `${found.length} found.`}
              </Text>
              {found.slice(0, LISTED).map(place => (
                <ListRow
                  key={place.id}
                  title={place.name}
                  detail={`${place.postcode} ${place.town} · ${place.hours}`}
                  trailing={!place.open && <Pill label="Closed" />}
                  onPress={() => setEditing(place)}
                />
              ))}
            </>
          );
        }}
      </Loaded>
      {editing && <LocationForm location={editing} onClose={() => setEditing(undefined)} />}
    </AdminPage>
  );
}
