// What `npm run dev` restarts on each edit: the API alone, with the sample's passwords unchanged.
import { readConfig } from './config';
import { serve } from './serve';

console.log(`The API is running at ${await serve(readConfig(), {})}`);
