import { consoleTransport, logger } from 'react-native-logs';

export const log = logger.createLogger({ transport: consoleTransport, severity: 'warn' });
