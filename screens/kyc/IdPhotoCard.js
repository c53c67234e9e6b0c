import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText, Card, IconTile, Skeleton, SkeletonBlock, Touchable } from '../../components';
import { COLORS, RADII, SPACING } from '../../constants/theme';

const TITLE = 'Photo of the ID';
const PHOTO_HEIGHT = 200;

/** @param [props.onOpenCamera] Omitted when the camera cannot be opened. */
export function IdPhotoCard({ photo, isLoading, onOpenCamera }) {
  const source = useMemo(() => photo && { uri: `data:image/jpeg;base64,${photo.base64}` }, [photo]);

  if (photo) {
    return (
      <Card title={TITLE} action={onOpenCamera && { title: 'Retake', onPress: onOpenCamera }}>
        <Image
          accessible
          role="img"
          aria-label="The captured ID"
          source={source}
          resizeMode="contain"
          style={styles.photo}
        />
        <AppText variant="caption">All four corners should show, with sharp text.</AppText>
      </Card>
    );
  }
  if (!onOpenCamera) return null;

  return (
    <Card title={TITLE} hint="(optional)">
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock height={PHOTO_HEIGHT} radius={RADII.notice} />
        </Skeleton>
      ) : (
        <Touchable aria-label="Take photo" style={styles.captureArea} onPress={onOpenCamera}>
          <IconTile icon="camera" size={52} />
          <AppText variant="section" color={COLORS.link}>
            Take photo
          </AppText>
          <AppText variant="caption" align="center">
            Lay the ID flat, in good light.
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT, borderRadius: RADII.notice, backgroundColor: COLORS.viewfinder },
  captureArea: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.notice,
    backgroundColor: COLORS.input,
  },
});
