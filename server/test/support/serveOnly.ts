import { readConfig } from '../../src/config';
import { serve } from '../../src/serve';

await serve(readConfig(), {});
