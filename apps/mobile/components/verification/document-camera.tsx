import { palettes, radius, size, space } from '@alumni/palette';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text, Touch } from '@/components/ui';

interface Props {
  title: string;
  onPhoto: (uri: string) => void;
  onFailure: () => void;
  onClose: () => void;
}

// A viewfinder is dark in either scheme.
const { ground, text } = palettes.dark;
const ID_CARD_SHAPE = 85.6 / 54;

export function DocumentCamera({ title, onPhoto, onFailure, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);

  function shoot(): void {
    setReady(false);
    camera.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .then(({ uri }) => onPhoto(uri), onFailure);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.bar}>
          <IconButton icon="close" label="Close the camera" onPress={onClose} />
          <Text variant="section" color={text} style={styles.title}>
            {title}
          </Text>
        </Row>
        <View style={styles.finder}>
          <CameraView
            ref={camera}
            facing="back"
            onCameraReady={() => setReady(true)}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.guide} />
        </View>
        <View style={styles.controls}>
          <Text variant="small" color={text} center>
            Lay it flat in good light, with all four corners in the frame.
          </Text>
          <Touch aria-label="Take the photo" disabled={!ready} onPress={shoot} style={styles.shutter}>
            <View style={styles.shutterCore} />
          </Touch>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: ground },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  title: { flex: 1 },
  finder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  guide: {
    width: '88%',
    maxWidth: size.notice,
    aspectRatio: ID_CARD_SHAPE,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: text,
  },
  controls: { alignItems: 'center', gap: space.gutter, padding: space.gutter },
  shutter: {
    width: 72,
    height: 72,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: text,
  },
  shutterCore: { flex: 1, borderRadius: radius.pill, backgroundColor: text },
});
