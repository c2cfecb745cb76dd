import page from '@portal/viewer/page.html';
import { Asset } from 'expo-asset';
import axios from 'axios';

// Held from the moment this script loads, like the screens, so that a model opens after the signal has gone.
let placed = null;
function place() {
  placed = axios
    .get(Asset.fromModule(page).uri, { responseType: 'blob' })
    .then(({ data }) => ({ uri: URL.createObjectURL(data) }));
  placed.catch(() => (placed = null));
  return placed;
}
place();

export const placeViewerPage = () => placed ?? place();
