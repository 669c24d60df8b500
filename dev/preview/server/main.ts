import { runProcess } from '../../../server/src/runProcess';
import { loadDevSettings } from '../../devSettings';
import { startPreview } from './startPreview';

await runProcess(async () => {
  const { previewPort, backendUrl } = loadDevSettings();
  const preview = await startPreview({ port: previewPort, backendUrl });
  console.log(`Preview: ${preview.url}`);
  return preview.stop;
});
