import { LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { ErrorText } from '../common/field';
import { useLargeText } from '../common/largeText';
import { Panel } from '../common/panel';
import { usePhotoChecks } from './hooks/usePhotoChecks';
import { PhotoMenu } from './photoMenu';
import { PhotoNotice, UploadNotice } from './photoNotices';
import { mainPhoto } from './photoState';
import { EmptyTile, PhotoTile, UploadTile } from './photoTiles';

const TILE_SHAPE = 0.77;

/** `uploads` comes from useUploads in the screen, which must know when it is safe to leave. */
export function PhotoGrid({ photos, uploads }) {
  const [openId, setOpenId] = useState(null);
  const open = photos.find(({ id }) => id === openId);
  const columns = useLargeText() ? 2 : 3;
  const rowStarts = Array.from({ length: LIMITS.photos / columns }, (_, row) => row * columns);
  usePhotoChecks(photos);

  const tiles = [
    ...photos.map((photo, at) => (
      <PhotoTile
        key={photo.id}
        photo={photo}
        number={at + 1}
        main={photo === mainPhoto(photos)}
        onPress={() => setOpenId(photo.id)}
      />
    )),
    ...uploads.items.map((upload, at) => (
      <UploadTile key={upload.key} upload={upload} number={photos.length + at + 1} />
    )),
    ...Array.from({ length: uploads.room }, (_, at) => (
      <EmptyTile key={`empty${at}`} first={at === 0} onPress={uploads.add} />
    )),
  ];

  return (
    <Panel title="Photos">
      <AppText variant="label" tone="muted">
        We remove location data, and check each photo before anyone sees it.
      </AppText>
      {rowStarts.map((start) => (
        <View key={start} style={[styles.row, { aspectRatio: columns * TILE_SHAPE }]}>
          {tiles.slice(start, start + columns)}
        </View>
      ))}
      <ErrorText>{uploads.problem}</ErrorText>
      {photos.map((photo, at) => (
        <PhotoNotice key={photo.id} photo={photo} number={at + 1} />
      ))}
      {uploads.items.map((upload, at) => (
        <UploadNotice
          key={upload.key}
          upload={upload}
          number={photos.length + at + 1}
          uploads={uploads}
        />
      ))}
      {open && <PhotoMenu photos={photos} photo={open} onClose={() => setOpenId(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, width: '100%' },
});
