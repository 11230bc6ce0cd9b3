import { useState, type ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line that opens to show more. */
export function Disclosure({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Column>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row>
          <Text type="label" fill>
            {title}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Row>
      </Touchable>
      {open && (
        <Column gap="sm" paddingBottom="between">
          {children}
        </Column>
      )}
    </Column>
  );
}
