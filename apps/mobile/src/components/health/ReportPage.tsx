import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Notice, Skeleton } from '@/components/common';
import { PALETTE, RADIUS } from '@/constants';
import { fetchPicture } from '@/services/uploads';
import type { PagePlace } from '@vena/core/uploads';

/** Wide enough to read the small print of an A4 page. */
const READABLE_WIDTH = 900;
const LINE_MARGIN = 34;

interface ReportPageProps {
  /** The route that gives the page as a picture. Key the component by it. */
  url: string;
  /** Shows only this line, enlarged and framed. */
  line?: PagePlace;
  enlarged?: boolean;
}

export function ReportPage({ url, line, enlarged = Boolean(line) }: ReportPageProps): ReactNode {
  const [picture, setPicture] = useState<{ uri: string; ratio: number } | 'failed'>();
  useEffect(() => {
    const fail = () => setPicture('failed');
    fetchPicture(url).then(
      uri =>
        Image.getSize(uri, (width, height) => setPicture({ uri, ratio: width / height }), fail),
      fail
    );
  }, [url]);
  if (!picture) return <Skeleton heights={[line ? 90 : 480]} />;
  if (picture === 'failed')
    return (
      <Notice text="This page cannot be shown now. It needs a connection, and a spreadsheet has no picture." />
    );

  const label = line ? 'This line on your report' : 'A page of the report';
  const source = { uri: picture.uri };
  if (!enlarged)
    return (
      <Image
        accessible
        aria-label={label}
        source={source}
        style={[styles.frame, { width: '100%', height: 'auto', aspectRatio: picture.ratio }]}
      />
    );

  const [width, height] = [READABLE_WIDTH, READABLE_WIDTH / picture.ratio];
  const box = line && {
    left: line.left * width,
    top: line.top * height,
    width: (line.right - line.left) * width,
    height: (line.bottom - line.top) * height,
  };
  const view = box
    ? { width: box.width + 24, height: box.height + 2 * LINE_MARGIN }
    : { width, height };
  const shift = box && { marginLeft: 12 - box.left, marginTop: LINE_MARGIN - box.top };
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame}>
      <View style={[styles.window, view]}>
        <Image accessible aria-label={label} source={source} style={[{ width, height }, shift]} />
        {box && <View style={[styles.mark, { height: box.height + 8 }]} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderRadius: RADIUS.sm, backgroundColor: PALETTE.text },
  window: { overflow: 'hidden' },
  mark: {
    position: 'absolute',
    left: 4,
    right: 4,
    top: LINE_MARGIN - 4,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: PALETTE.indigo,
  },
});
