import { styled, View } from '@tamagui/core';

import { PALETTE } from '@/constants';
import '@/theme/tamagui';

export const Column = styled(View, { flexDirection: 'column', minWidth: 0 });

export const Row = styled(Column, { flexDirection: 'row', alignItems: 'center', gap: 'sm' });

/** Its ends part, and wrap onto two lines when large text leaves no room. */
export const SplitRow = styled(Row, {
  justifyContent: 'space-between',
  flexWrap: 'wrap',
  rowGap: 'xs',
});

export const Divider = styled(View, {
  height: 1,
  alignSelf: 'stretch',
  backgroundColor: PALETTE.line,
});
