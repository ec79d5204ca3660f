import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Photo, type PhotoRef } from './Photo';

/** About the width of a sheet of paper, held as near as a tablet. */
const WIDEST_PAGE = 900;
const SCROLL_REPORT_MS = 32;

interface ZoomedPhotoProps {
  photo: PhotoRef;
  label: string;
  /** At 1 a photo shows whole, and a page fills the width and scrolls. */
  zoom: number;
  isPage: boolean;
}

/** Only iOS pinches a scroll view, so its size also follows the viewer's buttons. */
export function ZoomedPhoto({ photo, label, zoom, isPage }: ZoomedPhotoProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [ratio, setRatio] = useState<number>();
  const [down, across] = [useRef<ScrollView>(null), useRef<ScrollView>(null)];
  const view = useRef({ x: 0, y: 0, zoom });

  // A reader keeps their line and its start. On a photo, what was in the middle stays there.
  useLayoutEffect(() => {
    const scale = zoom / view.current.zoom;
    if (scale === 1) return;
    const kept = (offset: number, side: number): number =>
      offset * scale + (isPage ? 0 : (side / 2) * (scale - 1));
    const [x, y] = [kept(view.current.x, room.width), kept(view.current.y, room.height)];
    view.current.zoom = zoom;
    across.current?.scrollTo({ x, animated: false });
    down.current?.scrollTo({ y, animated: false });
  });

  const width = (isPage ? Math.min(room.width, WIDEST_PAGE) : room.width) * zoom;
  const height = isPage && ratio ? width / ratio : room.height * zoom;
  return (
    <ScrollView
      ref={down}
      maximumZoomScale={4}
      tabIndex={0}
      scrollEventThrottle={SCROLL_REPORT_MS}
      onScroll={({ nativeEvent }) => (view.current.y = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.fill}
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        scrollEventThrottle={SCROLL_REPORT_MS}
        onScroll={({ nativeEvent }) => (view.current.x = nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.centred}
      >
        <Photo photo={photo} size="full" label={label} onShape={setRatio} style={{ width, height }} />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
