import { runProcess } from '../../../server/src/runProcess';
import { loadDevSettings } from '../../devSettings';
import { startPreview } from './startPreview';

await runProcess(async () => {
  const preview = await startPreview(loadDevSettings());
  console.log(`Preview: ${preview.url}`);
  return preview.stop;
});
