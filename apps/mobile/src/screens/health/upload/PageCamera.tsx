import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Notice, Screen, Text, Touchable } from '@/components/common';
import { AccessPrimer } from '@/components/permissions/AccessPrimer';
import { PALETTE, RADIUS, SPACE } from '@/constants';
import { useTask } from '@/hooks';
import type { PickedFile } from '@/services/device/filePart';
import { shrinkPhoto } from '@/services/device/reportFiles';

export function PageCamera({
  onDone,
  onBack,
}: {
  onDone: (pages: PickedFile[]) => void;
  onBack: () => void;
}): ReactNode {
  const [permission, ask] = useCameraPermissions();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [pages, setPages] = useState<PickedFile[]>([]);
  const { run, busy, problem } = useTask();

  if (!permission?.granted) {
    return (
      <Screen title="Photograph a report" onBack={onBack}>
        <AccessPrimer
          icon="camera-outline"
          what="camera"
          why="The photos go only to your Vena server, to be read. You can choose a file or type the results instead."
          blocked={permission?.status === PermissionStatus.DENIED}
          onAsk={ask}
        />
      </Screen>
    );
  }

  async function shoot(): Promise<void> {
    const photo = await camera.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
    if (photo) setPages([...pages, await shrinkPhoto(photo)]);
  }

  const footer = (
    <>
      <Button
        kind={pages.length ? 'secondary' : 'primary'}
        icon="camera"
        label={`Photograph page ${pages.length + 1}`}
        busy={busy}
        disabled={!ready}
        onPress={() => run(shoot)}
      />
      {pages.length > 0 && (
        <Button
          label={pages.length === 1 ? 'Read this page' : `Read ${pages.length} pages`}
          onPress={() => onDone(pages)}
        />
      )}
    </>
  );
  return (
    <Screen title="Photograph a report" onBack={onBack} scrolls={false} footer={footer}>
      <Text type="small" tone="secondary" centred>
        Lay the page flat in good light, and fill the frame.
      </Text>
      <View style={styles.finder}>
        <CameraView
          ref={camera}
          facing="back"
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
        />
        <View style={styles.guide} />
      </View>
      <Notice kind="danger" text={problem} />
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
        {pages.map((page, index) => (
          <Touchable
            key={index}
            aria-label={`Remove page ${index + 1}`}
            onPress={() => setPages(pages.filter(other => other !== page))}
          >
            <Image cachePolicy="none" source={{ uri: page.uri }} style={styles.thumbnail} />
            <Text type="caption" tone="muted" centred>
              Remove
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    padding: SPACE.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.scrim,
  },
  guide: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.sm,
    borderColor: PALETTE.mint,
  },
  strip: { flexGrow: 0 },
  thumbnails: { gap: SPACE.sm },
  thumbnail: { width: 48, height: 60, borderRadius: RADIUS.sm },
});
