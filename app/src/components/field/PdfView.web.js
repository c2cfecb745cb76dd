import { ChevronLeft, ChevronRight, ZoomIn, ZoomOut } from 'lucide-react-native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { openPdf } from '../../libs/pdfPages.web';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Loading } from '../QueryState';
import { Text } from '../Text';

const MOST_ZOOM = 8;
const SCROLLER = { position: 'absolute', inset: 0, display: 'flex', overflow: 'auto' };

function usePage(blob, number, pixelsAcross, onError) {
  const [pdf, setPdf] = useState(null);
  const [drawn, setDrawn] = useState(null);

  useEffect(() => {
    const opening = openPdf(blob);
    opening.then(setPdf, onError);
    return () => void opening.then(({ close }) => close()).catch(() => {});
  }, [blob, onError]);

  useEffect(() => {
    let isWanted = true;
    pdf?.draw(number, pixelsAcross).then(
      (canvas) => isWanted && setDrawn({ number, canvas }),
      (error) => isWanted && onError(error),
    );
    return () => void (isWanted = false);
  }, [pdf, number, pixelsAcross, onError]);

  return { pageCount: pdf?.pageCount, canvas: drawn?.number === number ? drawn.canvas : null };
}

/** One page at a time, drawn again for each zoom: a larger picture scaled down would lose its thin lines. */
export function PdfView({ file, label, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [number, setNumber] = useState(1);
  const [zoom, setZoom] = useState(1);
  // Reading the stored file again gives another Blob of the same bytes, which is no reason to draw again.
  const [blob] = useState(file.file);
  const { width, scale } = useWindowDimensions();
  const pixelsAcross = width * scale * zoom;
  const { pageCount, canvas } = usePage(blob, number, pixelsAcross, onError);
  const scroller = useRef(null);

  useLayoutEffect(() => {
    const view = scroller.current;
    if (!canvas) return view.replaceChildren();
    const across = (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth;
    const down = (view.scrollTop + view.clientHeight / 2) / view.scrollHeight;
    // Unzoomed, the whole sheet shows, also in a window that is wider than it.
    const fit = Math.min(1, (view.offsetHeight / view.offsetWidth) * (canvas.width / canvas.height));
    Object.assign(canvas.style, { width: `${zoom * fit * 100}%`, flex: 'none', margin: 'auto' });
    view.replaceChildren(canvas);
    view.scrollTo(
      across * view.scrollWidth - view.clientWidth / 2,
      down * view.scrollHeight - view.clientHeight / 2,
    );
  }, [canvas, zoom]);

  const control = (icon, name, enabled, onPress) => (
    <IconButton icon={icon} label={name} disabled={!enabled} onPress={onPress} />
  );
  return (
    <>
      <View style={styles.view}>
        <div ref={scroller} role="img" aria-label={label} tabIndex={0} style={SCROLLER} />
        {!canvas && <Loading />}
      </View>
      <Inline gap="md" style={styles.bar}>
        {control(ZoomOut, t('field.zoomOut'), zoom > 1, () => setZoom(zoom / 2))}
        {control(ZoomIn, t('field.zoomIn'), zoom < MOST_ZOOM, () => setZoom(zoom * 2))}
        {pageCount > 1 && (
          <>
            {control(ChevronLeft, t('field.previousPage'), number > 1, () => setNumber(number - 1))}
            <Text variant="label">{`${number} / ${pageCount}`}</Text>
            {control(ChevronRight, t('field.nextPage'), number < pageCount, () => setNumber(number + 1))}
          </>
        )}
      </Inline>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  view: { flex: 1, backgroundColor: colors.track },
  bar: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.card },
}));
