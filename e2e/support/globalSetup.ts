import { build } from './build';
import { chromiumPath } from './phone';

export default function buildForTheBrowser() {
  if (chromiumPath) build('web');
}
