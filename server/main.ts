import dotenv from 'dotenv';

import { runUntilSignal } from './runUntilSignal';
import { startServer } from './startServer';

dotenv.config({ quiet: true });
void runUntilSignal(() => startServer(process.env));
