import { useState, type ReactNode } from 'react';

import { Column, Input, Sheet, Text, Touchable } from '@/components/common';
import { searchMarkers } from '@vena/core/aliases';
import { MARKERS, type MarkerCode } from '@vena/core/markers';

export function MarkerPicker({
  onPick,
  onClose,
}: {
  onPick: (code: MarkerCode) => void;
  onClose: () => void;
}): ReactNode {
  const [search, setSearch] = useState('');
  const found = searchMarkers(search);
  return (
    <Sheet title="Choose a marker" onClose={onClose}>
      <Input
        unlabelled
        autoFocus
        label="Search markers"
        placeholder="Name, as on your report"
        icon="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <Column minHeight={360}>
        {found.map(code => {
          const { name, fullName } = MARKERS[code];
          return (
            <Touchable key={code} aria-label={name} onPress={() => onPick(code)}>
              <Text type="label">
                {name}
                {fullName !== name && <Text type="small" tone="muted">{`  ${fullName}`}</Text>}
              </Text>
            </Touchable>
          );
        })}
        {found.length === 0 && (
          <Text tone="secondary">
            No marker goes by that name. You can add it under “Other results” instead.
          </Text>
        )}
      </Column>
    </Sheet>
  );
}
