import page from '@portal/viewer/page.html';
import { Asset } from 'expo-asset';
import { fileStore } from './fileStore';

const PATH = 'viewer.html';

/**
 * The 3D page as `{uri, folder}`. A web view reads local files only from one folder, so the page is
 * copied to the top of the one that holds the downloads.
 */
export async function placeViewerPage() {
  const { localUri } = await Asset.fromModule(page).downloadAsync();
  await fileStore.keep(PATH, { uri: localUri });
  const { uri } = await fileStore.open(PATH);
  return { uri, folder: uri.slice(0, -PATH.length) };
}
