import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  ChoiceField,
  FormSheet,
  ListRow,
  optionsOf,
  Pill,
  Row,
  TextField,
  ToggleField,
} from '@/components/common';
import { useAppDispatch, useResource, useSchemaForm } from '@/hooks';
import { resource } from '@/services/resource';
import { sendNow } from '@/store/api/direct';
import type { List } from '@vena/core/api';
import { MARKER_CODES, MARKERS } from '@vena/core/markers';
import { formatPrice, productSchema, type Product } from '@vena/core/shop';

import { AdminPage } from './AdminPage';

type Item = Product & { onSale: boolean };

const KINDS = { membership: 'Membership', single: 'Single test', addon: 'Add-on' };
const MARKER_OPTIONS = MARKER_CODES.map(code => ({ value: code, label: MARKERS[code].name }));

function ProductForm({ item, onClose }: { item: Partial<Item>; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(productSchema, {
    kind: 'addon',
    name: '',
    description: '',
    priceCents: '',
    markerCodes: [],
    onSale: true,
    ...item,
  });
  const { control } = form;
  const save = form.submit(body =>
    dispatch(
      item.id
        ? sendNow('PUT', `/admin/products/${item.id}`, body)
        : sendNow('POST', '/admin/products', body)
    ).then(onClose)
  );
  return (
    <FormSheet title={item.name ?? 'New item'} form={form} onSave={save} onClose={onClose}>
      {!item.id && (
        <ChoiceField control={control} name="kind" label="Kind" options={optionsOf(KINDS)} />
      )}
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="description" label="Description" multiline />
      <TextField control={control} name="priceCents" label="Price in cents" inputMode="numeric" />
      <ToggleField control={control} name="onSale" label="On sale" />
      <ChoiceField
        control={control}
        name="markerCodes"
        label="Markers"
        options={MARKER_OPTIONS}
        multiple
      />
    </FormSheet>
  );
}

export function ProductsPage(): ReactNode {
  const products = useResource(resource<List<Item>>('/admin/products'));
  const [editing, setEditing] = useState<Partial<Item>>();
  return (
    <AdminPage>
      <Row>
        <Button compact icon="add" label="Add an item" onPress={() => setEditing({})} />
      </Row>
      <Loaded state={products}>
        {({ items }) =>
          items.map(item => (
            <ListRow
              key={item.id}
              title={item.name}
              detail={`${KINDS[item.kind]} · ${formatPrice(item.priceCents, item.currency)} · ${item.markerCodes.length} markers`}
              trailing={!item.onSale && <Pill label="Not on sale" />}
              onPress={() => setEditing(item)}
            />
          ))
        }
      </Loaded>
      {editing && <ProductForm item={editing} onClose={() => setEditing(undefined)} />}
    </AdminPage>
  );
}
