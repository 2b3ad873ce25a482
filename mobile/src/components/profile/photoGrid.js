import { LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { ErrorText } from '../common/field';
import { useLargeText } from '../common/largeText';
import { Panel } from '../common/panel';
import { usePhotoChecks } from './hooks/usePhotoChecks';
import { PhotoMenu } from './photoMenu';
import { PhotoNotice, UploadNotice } from './photoNotices';
import { mainTile } from './photoState';
import { EmptyTile, PhotoTile } from './photoTiles';

const TILE_SHAPE = 0.77;

/** `edits` comes from usePhotoEdits in the screen, which saves them. */
export function PhotoGrid({ photos, edits }) {
  const { tiles } = edits;
  const [openKey, setOpenKey] = useState(null);
  const open = tiles.find(({ key }) => key === openKey) ?? tiles.find((tile) => tile.uncropped);
  const columns = useLargeText() ? 2 : 3;
  const rowStarts = Array.from({ length: LIMITS.photos / columns }, (_, row) => row * columns);
  usePhotoChecks(photos);

  const cells = [
    ...tiles.map((tile, at) => (
      <PhotoTile
        key={tile.key}
        tile={tile}
        number={at + 1}
        main={tile === mainTile(tiles)}
        onPress={() => setOpenKey(tile.key)}
      />
    )),
    ...Array.from({ length: edits.room }, (_, at) => (
      // Not awaited: a browser may never say that its picker was closed.
      <EmptyTile key={`empty${at}`} first={at === 0} onPress={() => void edits.add()} />
    )),
  ];

  return (
    <Panel title={t('photos.title')}>
      <AppText variant="label" tone="muted">
        {t(edits.atOnce ? 'photos.hint' : 'photos.hintUntilSaved')}
      </AppText>
      {rowStarts.map((start) => (
        <View key={start} style={[styles.row, { aspectRatio: columns * TILE_SHAPE }]}>
          {cells.slice(start, start + columns)}
        </View>
      ))}
      <ErrorText>{edits.problem}</ErrorText>
      {tiles.map((tile, at) =>
        tile.photo ? (
          <PhotoNotice key={tile.key} photo={tile.photo} number={at + 1} />
        ) : (
          <UploadNotice key={tile.key} tile={tile} number={at + 1} edits={edits} />
        ),
      )}
      {open && <PhotoMenu tile={open} edits={edits} onClose={() => setOpenKey(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, width: '100%' },
});
