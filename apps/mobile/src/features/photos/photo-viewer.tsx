import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen, TitleBar } from '../../ui/screen.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { Spinner } from '../../ui/spinner.tsx';
import { Themed } from '../../ui/theme.tsx';
import { usePhotoUri, type ShownPhoto } from './shown-photo.ts';

function FullPhoto({ photo, label }: { photo: ShownPhoto; label: string }): ReactElement {
  const { t } = useLingui();
  const { data: uri, isFetching, isError, refetch } = usePhotoUri(photo);
  if (uri) {
    return (
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.fill}
        />
      </ScrollView>
    );
  }
  if (isFetching) return <Spinner label={label} />;
  if (!isError) return <EmptyState icon="alert" title={t`This photo is no longer on the phone`} />;
  return (
    <EmptyState icon="sync" title={t`This needs a connection`}>
      <Button label={t`Retry`} onPress={refetch} />
    </EmptyState>
  );
}

interface PhotoViewerProps {
  photos: readonly ShownPhoto[];
  index: number;
  /** Null closes. */
  onChange: (index: number | null) => void;
}

export function PhotoViewer({ photos, index, onChange }: PhotoViewerProps): ReactElement | null {
  const { t } = useLingui();
  const photo = photos[index];
  if (!photo) return null;
  const n = index + 1;
  const all = photos.length;
  const title = t`Photo ${n} of ${all}`;
  const close = (): void => onChange(null);
  return (
    <Overlay label={title} onClose={close}>
      <Themed scheme="dark">
        <Screen
          fixed
          header={<TitleBar title={title} leave={close} />}
          footer={
            all > 1 && (
              <Row wrap>
                <Button
                  grow
                  repeatable
                  label={t`Previous`}
                  onPress={() => onChange((index + all - 1) % all)}
                />
                <Button grow repeatable label={t`Next`} onPress={() => onChange(n % all)} />
              </Row>
            )
          }
        >
          <FullPhoto key={photo.key} photo={photo} label={title} />
        </Screen>
      </Themed>
    </Overlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
