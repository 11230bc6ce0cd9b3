// A worker process starts here, since Node cannot load TypeScript until tsx is registered.
import { register } from 'tsx/esm/api';

register();
await import('./main.ts');
