import { config } from 'zod';

// The page's content policy forbids `eval`, which zod would otherwise try.
config({ jitless: true });
