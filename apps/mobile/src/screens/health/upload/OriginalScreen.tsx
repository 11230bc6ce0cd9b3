import { useEffect, useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Card, RoundButton, Row, Screen, Text } from '@/components/common';
import { ReportPage } from '@/components/health/ReportPage';
import { useResource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { messageOf } from '@/services/apiError';
import { call } from '@/services/http';
import { uploadResource } from '@/services/uploads';

function Spreadsheet({ url }: { url: string }): ReactNode {
  const [text, setText] = useState('');
  useEffect(
    () => void call<string>({ url, responseType: 'text' }).catch(messageOf).then(setText),
    [url]
  );
  return (
    <Card>
      <Text type="small" selectable>
        {text}
      </Text>
    </Card>
  );
}

export function OriginalScreen({ route }: ScreenProps<'Original'>): ReactNode {
  const { fileId } = route.params;
  const state = useResource(uploadResource(fileId));
  const [page, setPage] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const pageCount = state.data?.pageCount ?? 0;
  const url = `/uploads/${fileId}/pages/${page}`;
  const pager = pageCount > 1 && (
    <Row justifyContent="space-between">
      <RoundButton
        icon="arrow-back"
        label="Previous page"
        disabled={page === 0}
        onPress={() => setPage(page - 1)}
      />
      <Text>{`Page ${page + 1} of ${pageCount}`}</Text>
      <RoundButton
        icon="arrow-forward"
        label="Next page"
        disabled={page + 1 === pageCount}
        onPress={() => setPage(page + 1)}
      />
    </Row>
  );
  return (
    <Screen
      title="Original report"
      footer={pager}
      actions={
        <RoundButton
          icon={enlarged ? 'contract' : 'expand'}
          label={enlarged ? 'Fit the page' : 'Enlarge'}
          onPress={() => setEnlarged(!enlarged)}
        />
      }
    >
      <Loaded state={state} skeleton={[480]}>
        {({ types }) =>
          types[0] === 'text/csv' ? (
            <Spreadsheet url={`/uploads/${fileId}/files/0`} />
          ) : (
            <ReportPage key={url} url={url} enlarged={enlarged} />
          )
        }
      </Loaded>
    </Screen>
  );
}
