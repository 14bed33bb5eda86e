import { createContext } from 'react';

import type { PushGateway } from '../../contract/notifications';

/** An entry point that has a push service provides it here. Without one, the app shows toasts. */
export const PushGatewayContext = createContext<PushGateway | null>(null);
