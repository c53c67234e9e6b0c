import { useContext, useMemo, useRef } from 'react';
import { Image, StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  IconTile,
  ScrollToViewContext,
  Skeleton,
  SkeletonBlock,
  Touchable,
} from '../../components';
import { COLORS, RADII, SPACING } from '../../constants/theme';

const TITLE = 'Photo of the ID';
const PHOTO_HEIGHT = 200;

/**
 * @param {boolean} props.isNew The photo was just taken, and scrolls into view to be checked.
 * @param [props.onOpenCamera] Omitted when the camera cannot be opened.
 */
export function IdPhotoCard({ photo, isLoading, isNew, onOpenCamera }) {
  if (photo) return <StoredPhotoCard photo={photo} isNew={isNew} onRetake={onOpenCamera} />;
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

function StoredPhotoCard({ photo, isNew, onRetake }) {
  const scrollToView = useContext(ScrollToViewContext);
  const cardRef = useRef(null);
  const revealCard = () => cardRef.current && scrollToView(cardRef.current);
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photo.base64}` }), [photo]);

  // A phone's photo is upright with the ID in its middle, so cropping shows the ID larger.
  return (
    <Card ref={cardRef} title={TITLE} action={onRetake && { title: 'Retake', onPress: onRetake }}>
      <Image
        accessible
        role="img"
        aria-label="The captured ID"
        source={source}
        resizeMode="cover"
        style={styles.photo}
        onLoad={isNew ? revealCard : undefined}
      />
      <AppText variant="caption">All four corners should show, with sharp text.</AppText>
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
